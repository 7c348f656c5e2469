import {getNumberedName} from '../numberedFields';
import {omitEmptyFields} from '../optionalFields';
import {parseDialString, parseTelUri, splitExtension} from '../phoneNumber';
import {STRUCTURES, getJoinedText} from './structuredValues';
import {decodeByteString, getText} from './syntax';

/** The property that holds each field of which a contact has one. */
export const SINGLE_PROPERTY_NAMES = {
  org: 'ORG',
  title: 'TITLE',
  website: 'URL',
  address: 'ADR',
  wechat: 'X-WECHAT',
  note: 'NOTE',
};
/** The TYPE of each label. Of several, the first one here is shown. */
export const LABEL_TYPES = {
  fax: 'FAX',
  mobile: 'CELL',
  work: 'WORK',
  home: 'HOME',
};
/** What comes before the user name in an IMPP or X-SOCIALPROFILE value. */
export const ACCOUNT_SCHEME = /^(?:x-apple|weixin|wechat):/i;

// Address book metadata, which is not shown.
const METADATA_NAME =
  /^(?:BEGIN|VERSION|PRODID|REV|UID|CLASS|PROFILE|KIND|X-AB(?:UID|ADR|LABEL|SHOWAS)|X-MS-OL-.*|)$/;
const BINARY_PARAMETER = /ENCODING=B|BASE64/i;
// iOS wraps its built-in labels, as in `_$!<Mobile>!$_`.
const BUILT_IN_APPLE_LABEL = /^_\$!<(.*)>!\$_$/;

function getValue(property) {
  if (!property) {
    return '';
  }
  return Object.hasOwn(STRUCTURES, property.name)
    ? getJoinedText(property)
    : getText(property);
}

/** Lower is better: PREF=1 to PREF=100, then unmarked values, then faxes. */
function getPreferenceRank({parameters}) {
  if (/\bFAX\b/i.test(parameters)) {
    return 102;
  }
  const match = /\bPREF\b(?:=(\d+))?/i.exec(parameters);
  return match ? Number(match[1] ?? 1) : 101;
}

function isWechatAccount({name, parameters, rawValue}) {
  const service = decodeByteString(parameters) + rawValue.split(':', 1)[0];
  return (
    name === 'X-WEIXIN' ||
    (['IMPP', 'X-SOCIALPROFILE'].includes(name) &&
      /wechat|weixin|微信/i.test(service))
  );
}

function isBinary({parameters, rawValue}) {
  return (
    BINARY_PARAMETER.test(parameters) || /^data:[^,\s]*;base64/i.test(rawValue)
  );
}

/**
 * Assigns the non-empty properties of `card` to the contact's fields.
 *
 * @param {import('./syntax').Vcard} card
 * @returns {{fieldProperties: object, labelProperties: Map, otherProperties: object[]}}
 *   `fieldProperties` is by field name, with `fullName` and `structuredName` for
 *   FN and N. `labelProperties` has the X-ABLabel of each group.
 */
export function assignProperties(card) {
  const properties = card.properties.filter(
    property => !METADATA_NAME.test(property.name) && getValue(property),
  );
  const findAll = name =>
    properties
      .filter(
        property =>
          (isWechatAccount(property) ? 'X-WECHAT' : property.name) === name,
      )
      .sort(
        (left, right) => getPreferenceRank(left) - getPreferenceRank(right),
      );
  const numberAll = (baseName, name) =>
    findAll(name).map((property, index) => [
      getNumberedName(baseName, index),
      property,
    ]);

  const fieldProperties = Object.fromEntries([
    ['fullName', findAll('FN')[0]],
    ['structuredName', findAll('N')[0]],
    ...numberAll('phone', 'TEL'),
    ...numberAll('email', 'EMAIL'),
    ...Object.entries(SINGLE_PROPERTY_NAMES).map(([fieldName, name]) => [
      fieldName,
      findAll(name)[0],
    ]),
  ]);
  const assignedProperties = new Set(Object.values(fieldProperties));
  return {
    fieldProperties,
    labelProperties: new Map(
      card.properties
        .filter(({group, name}) => group && name === 'X-ABLABEL')
        .map(property => [property.group, property]),
    ),
    otherProperties: properties.filter(
      property => !assignedProperties.has(property),
    ),
  };
}

/** Returns a key of LABEL_TYPES, the writer's own label, or ''. */
function readLabel(property, labelProperty) {
  const customLabel = getText(labelProperty);
  const builtInLabel = BUILT_IN_APPLE_LABEL.exec(customLabel)?.[1];
  if (customLabel && !builtInLabel) {
    return customLabel;
  }
  const types = `${property.parameters};${builtInLabel ?? ''}`
    .toUpperCase()
    .replace(/MOBILE|IPHONE/g, LABEL_TYPES.mobile);
  return (
    Object.keys(LABEL_TYPES).find(label =>
      types.includes(LABEL_TYPES[label]),
    ) ?? ''
  );
}

/** A value that cannot be dialled is shown as written. */
function readPhone(property) {
  const text = getText(property);
  const {subscriber, extension} = splitExtension(text);
  return (
    parseTelUri(text) ?? {
      number: parseDialString(subscriber) ?? subscriber.trim(),
      extension,
    }
  );
}

function readField(fieldName, property, labelProperties) {
  const getLabel = () =>
    readLabel(property, labelProperties.get(property.group));
  if (property.name === 'TEL') {
    const {number, extension} = readPhone(property);
    return [
      [fieldName, number],
      [`${fieldName}Label`, getLabel()],
      [`${fieldName}Extension`, extension],
    ];
  }
  if (property.name === 'EMAIL') {
    return [
      [fieldName, getText(property)],
      [`${fieldName}Label`, getLabel()],
    ];
  }
  const value = getValue(property);
  return [
    [
      fieldName,
      isWechatAccount(property) ? value.replace(ACCOUNT_SCHEME, '') : value,
    ],
  ];
}

/** Returns the `data` of a contact record, or null when nothing names it. */
export function readContact(card) {
  const {fieldProperties, labelProperties, otherProperties} =
    assignProperties(card);
  const {fullName, structuredName, ...details} = omitEmptyFields(
    Object.fromEntries(
      Object.entries(fieldProperties)
        .filter(([, property]) => property)
        .flatMap(([fieldName, property]) =>
          readField(fieldName, property, labelProperties),
        ),
    ),
  );
  const name =
    fullName ?? structuredName ?? details.org ?? details.phone ?? details.email;
  const otherFields = otherProperties.map(property => ({
    name: property.name,
    value: isBinary(property) ? null : getValue(property),
  }));
  const extras = omitEmptyFields({
    otherFields: otherFields.length > 0 && otherFields,
    otherCardCount: card.trailer.match(/^BEGIN:VCARD/gim)?.length,
  });
  return name ? {name, ...details, ...extras} : null;
}

/** Returns the properties of `card` whose values `readContact` gives, in order. */
export function getShownProperties(card) {
  const {fieldProperties, labelProperties, otherProperties} =
    assignProperties(card);
  const properties = Object.values(fieldProperties).filter(Boolean);
  const shownProperties = new Set([
    ...properties,
    ...properties
      .filter(({name}) => name === 'TEL' || name === 'EMAIL')
      .map(({group}) => labelProperties.get(group)),
    ...otherProperties.filter(property => !isBinary(property)),
  ]);
  return card.properties.filter(property => shownProperties.has(property));
}
