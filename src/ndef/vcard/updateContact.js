import {getNumberedNames} from '../numberedFields';
import {joinExtension, parseTelUri, updateTelUri} from '../phoneNumber';
import {
  ACCOUNT_SCHEME,
  LABEL_TYPES,
  SINGLE_PROPERTY_NAMES,
  assignProperties,
} from './readContact';
import {STRUCTURES, findEditedComponents} from './structuredValues';
import {
  escapeBackslashes,
  escapeText,
  formatProperty,
  getComponents,
  getText,
} from './syntax';

const LABEL_TYPE = /^"?(?:FAX|CELL|MOBILE|IPHONE|WORK|HOME)"?$/i;

/** Returns `parameters` with the TYPE of `label`, and other types such as PREF. */
function replaceLabelType(parameters, label, version) {
  const keptParameters = parameters.split(';').flatMap(parameter => {
    const [, prefix, values] = /^(TYPE=|)(.*)$/i.exec(parameter);
    const keptValues = (
      prefix ? values.replace(/"/g, '').split(',') : [values]
    ).filter(value => value && !LABEL_TYPE.test(value));
    return keptValues.length > 0 ? [`;${prefix}${keptValues.join(',')}`] : [];
  });
  const typePrefix = version === '2.1' ? ';' : ';TYPE=';
  const type = Object.hasOwn(LABEL_TYPES, label)
    ? typePrefix + LABEL_TYPES[label]
    : '';
  return type + keptParameters.join('');
}

function formatPhoneValue(oldProperty, number, extension) {
  const oldText = getText(oldProperty);
  return parseTelUri(oldText)
    ? updateTelUri(oldText, {number, extension})
    : escapeBackslashes(joinExtension(number, extension));
}

/** Returns the escaped `value`, and `droppedProperty` if components are merged. */
function formatStructuredValue(name, oldProperty, text) {
  const {createComponents, droppedProperty} = STRUCTURES[name];
  const components = oldProperty && findEditedComponents(oldProperty, text);
  const isMerged =
    !components && getComponents(oldProperty).filter(Boolean).length > 1;
  return {
    value: (components ?? createComponents(text)).map(escapeText).join(';'),
    droppedProperty: isMerged && droppedProperty,
  };
}

function formatValue(name, oldProperty, text) {
  if (Object.hasOwn(STRUCTURES, name)) {
    return formatStructuredValue(name, oldProperty, text);
  }
  if (name === 'URL') {
    return {value: escapeBackslashes(text)};
  }
  const scheme =
    name === 'X-WECHAT' && ACCOUNT_SCHEME.exec(getText(oldProperty))?.[0];
  return {value: (scheme || '') + escapeText(text)};
}

/**
 * Applies `changes` to the lines of `card` that hold those fields. Every other
 * line keeps its bytes, and a changed line keeps its group and parameters.
 *
 * @param {import('./syntax').Vcard} card
 * @param {object} changes New values by field name; '' removes a field.
 * @param {object} data The contact's data with `changes` applied.
 * @returns {{card: import('./syntax').Vcard, droppedProperties: string[]}}
 */
export function updateContact(card, changes, data) {
  const {fieldProperties, labelProperties} = assignProperties(card);
  // The new line of each replaced property, or null for a removed one.
  const newSources = new Map();
  const addedSources = [];
  const droppedProperties = [];

  function setLine(oldProperty, property, value) {
    const source = formatProperty(card, property, value);
    if (oldProperty) {
      newSources.set(oldProperty, source);
    } else {
      addedSources.push(source);
    }
  }

  function removeCustomLabel(property) {
    newSources.set(labelProperties.get(property?.group), null);
  }

  function removeField(fieldName) {
    newSources.set(fieldProperties[fieldName], null);
    removeCustomLabel(fieldProperties[fieldName]);
  }

  function setField(fieldName, name, text) {
    const oldProperty = fieldProperties[fieldName];
    const {value, droppedProperty} = formatValue(name, oldProperty, text);
    setLine(oldProperty, oldProperty ?? {name}, value);
    if (droppedProperty) {
      droppedProperties.push(droppedProperty);
    }
  }

  function setName() {
    const {fullName, structuredName} = fieldProperties;
    // Without either, the name shown is another field's value and would follow it.
    const isUnnamed = !fullName && !structuredName;
    if (isUnnamed || (structuredName && 'name' in changes)) {
      setField('structuredName', 'N', data.name);
    }
    if (isUnnamed || (fullName && 'name' in changes)) {
      setField('fullName', 'FN', data.name);
    }
  }

  function setPhone(fieldName) {
    const oldProperty = fieldProperties[fieldName];
    const property = {name: 'TEL', parameters: '', ...oldProperty};
    const labelName = `${fieldName}Label`;
    if (labelName in changes) {
      property.parameters = replaceLabelType(
        property.parameters,
        data[labelName],
        card.version,
      );
      removeCustomLabel(oldProperty);
    }
    const extension = data[`${fieldName}Extension`];
    setLine(
      oldProperty,
      property,
      formatPhoneValue(oldProperty, data[fieldName], extension),
    );
  }

  const isChanged = fieldName => fieldName in changes;
  setName();
  getNumberedNames(data, 'phone')
    .filter(name => [name, `${name}Label`, `${name}Extension`].some(isChanged))
    .forEach(setPhone);
  getNumberedNames(data, 'email')
    .filter(isChanged)
    .forEach(fieldName => setField(fieldName, 'EMAIL', data[fieldName]));
  Object.entries(SINGLE_PROPERTY_NAMES)
    .filter(([fieldName]) => isChanged(fieldName) && data[fieldName])
    .forEach(([fieldName, name]) => setField(fieldName, name, data[fieldName]));
  Object.keys(changes)
    .filter(fieldName => !data[fieldName])
    .forEach(removeField);

  const sources = card.properties
    .map(property =>
      newSources.has(property) ? newSources.get(property) : property.source,
    )
    .filter(source => source !== null);
  const properties = [...sources, ...addedSources].map(source => ({source}));
  return {card: {...card, properties}, droppedProperties};
}
