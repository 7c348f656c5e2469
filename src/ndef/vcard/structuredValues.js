import {getComponents} from './syntax';

// Kana, Han and Hangul: scripts that start with the family name or the largest
// area, and use no spaces.
const CJK_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const MAX_COMPONENT_COUNT = 7;

function joinPresent(values, separator) {
  return values.filter(Boolean).join(separator);
}

function formatName(components) {
  const [family, given, middle, prefix, suffix] = components;
  return CJK_CHARACTER.test(joinPresent([family, given], ''))
    ? joinPresent([prefix, family, middle, given, suffix], '')
    : joinPresent([prefix, given, middle, family, suffix], ' ');
}

function formatAddress(components) {
  const [postBox, unit, street, city, region, postcode, country] = components;
  if (!CJK_CHARACTER.test(components.join(''))) {
    return joinPresent(components, ', ');
  }
  // A municipality such as 北京 is both the region and the city.
  const areas = [country, region !== city && region, city, street, unit];
  return joinPresent([joinPresent(areas, ''), postBox, postcode], ' ');
}

/**
 * The properties whose components the app shows as one text. `createComponents`
 * puts a text into a single component.
 */
export const STRUCTURES = {
  N: {
    formatComponents: formatName,
    createComponents: text => [text],
    droppedProperty: 'nameComponents',
  },
  ORG: {
    formatComponents: components => joinPresent(components, ' '),
    createComponents: text => [text],
    droppedProperty: 'orgComponents',
  },
  ADR: {
    formatComponents: formatAddress,
    createComponents: text => ['', '', text, '', '', '', ''],
    droppedProperty: 'addressComponents',
  },
};

/** Returns the components of `property`, one of STRUCTURES, as one text. */
export function getJoinedText(property) {
  return STRUCTURES[property.name].formatComponents(getComponents(property));
}

/**
 * Returns the components of `property` that are shown as `text`, if changing a
 * single component gives them. Otherwise returns undefined.
 */
export function findEditedComponents(property, text) {
  const {formatComponents} = STRUCTURES[property.name];
  const components = getComponents(property);
  const oldText = formatComponents(components);

  function replaceComponent(component, index) {
    const startIndex = oldText.indexOf(component);
    const suffixLength = oldText.length - startIndex - component.length;
    const newComponent = text
      .slice(startIndex, text.length - suffixLength)
      .trim();
    return components.map((value, valueIndex) =>
      valueIndex === index && value ? newComponent : value,
    );
  }

  return components
    .slice(0, MAX_COMPONENT_COUNT)
    .map(replaceComponent)
    .find(candidate => formatComponents(candidate) === text);
}
