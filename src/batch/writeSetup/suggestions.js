import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../../constants/savedTagLimits';
import {getNumberedName} from '../../ndef/numberedFields';
import {isMajority} from '../../table';
import {countCharacters} from '../../utils/text';
import {classifyColumns} from './columnRoles';
import {
  createDetailsTemplate,
  createTemplate,
  getTemplateFields,
  listUsedColumnIndexes,
} from './templates';

const LINK_ROLES = ['miniProgram', 'link', 'website'];
const CARD_ROLES = ['phone', 'email', 'org', 'title', 'wechat', 'address'];
// `undefined` is the role of a column that nothing identifies.
const NAME_ROLES = ['name', 'person', undefined];
const WIFI_PASSWORD = /^[!-~]{8,63}$/;
const NETWORK_NAME = /wi-?fi|guest|[25]\.?4?g$|^[ -~]*[\d_-][ -~]*$/i;
const ACCOUNT_HEADER = /[账帐][号户]|用户名/;
const FAX_HEADER = /传真|fax/i;
const WECHAT_ID = /^[a-z][\w-]{5,19}$/i;

const listColumns = (columns, ...roles) =>
  roles.flatMap(role => columns.filter(column => column.role === role));
const findColumn = (columns, ...roles) => listColumns(columns, ...roles)[0];
const isFaxColumn = ({header}) => FAX_HEADER.test(header);
const hasValuesLike = ({cells}, pattern) =>
  isMajority(cells, ({text}) => pattern.test(text.trim()));

function findWifiColumns(columns) {
  const password =
    findColumn(columns, 'password') ??
    columns
      .slice(1)
      .findLast(
        column => !column.header && hasValuesLike(column, WIFI_PASSWORD),
      );
  const otherColumns = columns.filter(column => column !== password);
  const ssid =
    findColumn(columns, 'ssid') ??
    otherColumns.find(({header}) => ACCOUNT_HEADER.test(header)) ??
    otherColumns.findLast(({index}) => index < password?.index) ??
    findColumn(otherColumns, ...NAME_ROLES);
  return {ssid, password, auth: findColumn(columns, 'auth')};
}

function findContactColumns(columns) {
  const listSeries = role =>
    listColumns(columns, role)
      // The first number is the preferred one.
      .sort((left, right) => isFaxColumn(left) - isFaxColumn(right))
      .map((column, index) => [getNumberedName(role, index), column]);
  const name = findColumn(columns, 'person', 'name', undefined);
  const unlabelledWechat = listColumns(columns, undefined).find(
    column =>
      column !== name && !column.header && hasValuesLike(column, WECHAT_ID),
  );
  return {
    name,
    ...Object.fromEntries([...listSeries('phone'), ...listSeries('email')]),
    org: findColumn(columns, 'org'),
    title: findColumn(columns, 'title'),
    website: findColumn(columns, 'website', 'link'),
    address: findColumn(columns, 'address'),
    wechat: findColumn(columns, 'wechat') ?? unlabelledWechat,
  };
}

// Each returns the columns of a form, by field name.
const COLUMN_FINDERS = {
  url: columns => ({url: findColumn(columns, 'link', ...LINK_ROLES)}),
  miniProgram: columns => ({url: findColumn(columns, ...LINK_ROLES)}),
  wifi: findWifiColumns,
  contact: findContactColumns,
  phone: columns => ({number: findColumn(columns, 'phone')}),
  sms: columns => ({
    number: findColumn(columns, 'phone'),
    body: findColumn(columns, 'text'),
  }),
  email: columns => ({to: findColumn(columns, 'email')}),
  facetime: columns => ({handle: findColumn(columns, 'phone', 'email')}),
  text: columns => ({text: findColumn(columns, 'text') ?? columns.at(-1)}),
};

function getColumnIndexes(fields, columnsByName) {
  return Object.fromEntries(
    fields
      .filter(({name}) => columnsByName[name])
      .map(({name}) => [name, columnsByName[name].index]),
  );
}

function getFaxLabels(columnsByName) {
  return Object.fromEntries(
    Object.entries(columnsByName)
      .filter(([, column]) => column?.role === 'phone' && isFaxColumn(column))
      .map(([name]) => [`${name}Label`, 'fax']),
  );
}

function createMappedTemplate(formKind, columns) {
  const fields = getTemplateFields({formKind});
  const columnsByName = COLUMN_FINDERS[formKind]?.(columns) ?? {};
  return createTemplate(formKind, {
    columnIndexes: getColumnIndexes(fields, columnsByName),
    values: formKind === 'contact' ? getFaxLabels(columnsByName) : {},
  });
}

/** Without a header, a phone number is a password only beside a network's name. */
function isWifiTable(columns) {
  const {ssid, password} = findWifiColumns(columns);
  if (ssid?.role === 'ssid') {
    return true;
  }
  if (!ssid || !password || findColumn(columns, ...LINK_ROLES)) {
    return false;
  }
  if (password.role === 'password') {
    return true;
  }
  const isNetworkName = hasValuesLike(ssid, NETWORK_NAME) && !ssid.role;
  const otherColumns = columns.filter(column => column !== password);
  return (
    !findColumn(otherColumns, ...CARD_ROLES) &&
    (!password.role || (password.role === 'phone' && isNetworkName))
  );
}

/** A table of links may also name whom to call, so it needs more evidence. */
function isContactTable(columns) {
  const {name} = findContactColumns(columns);
  const minColumnCount = findColumn(columns, 'miniProgram', 'link') ? 2 : 1;
  return (
    Boolean(name && findColumn(columns, 'phone', 'email', 'wechat')) &&
    listColumns(columns, ...CARD_ROLES).length >= minColumnCount
  );
}

function suggestFormKinds(columns) {
  const linkRole = findColumn(columns, ...LINK_ROLES)?.role;
  const linkKind = linkRole === 'miniProgram' ? 'miniProgram' : 'url';
  if (isWifiTable(columns)) {
    return linkRole ? [linkKind, 'wifi'] : ['wifi'];
  }
  if (isContactTable(columns)) {
    return ['contact'];
  }
  if (linkRole) {
    return [linkKind];
  }
  return [findColumn(columns, 'phone', 'email')?.role ?? 'text'];
}

function fitsField({cells}, maxLength) {
  return isMajority(cells, ({text}) => countCharacters(text) <= maxLength);
}

function hasDistinctValues({cells}) {
  return new Set(cells.map(({text}) => text)).size > cells.length / 2;
}

function suggestDetails(columns, templates) {
  const usedIndexes = listUsedColumnIndexes(templates, null);
  const hasWifi = templates.some(({formKind}) => formKind === 'wifi');
  const mayBePassword = column =>
    hasWifi && !column.role && hasValuesLike(column, WIFI_PASSWORD);
  const unusedColumns = columns.filter(
    column => !usedIndexes.includes(column.index) && !mayBePassword(column),
  );
  const cardNameIndex = templates[0].columnIndexes.name;
  const nameColumns = listColumns(
    unusedColumns,
    ...NAME_ROLES,
    'title',
    'org',
    'address',
    'ordinal',
  ).filter(column => fitsField(column, MAX_NAME_LENGTH));
  const name =
    columns.find(({index}) => index === cardNameIndex) ??
    nameColumns.find(hasDistinctValues) ??
    nameColumns[0];
  const note = listColumns(unusedColumns, 'note', ...NAME_ROLES).find(
    column => column !== name && fitsField(column, MAX_NOTE_LENGTH),
  );
  const columnIndexes = getColumnIndexes(getTemplateFields({}), {name, note});
  return createDetailsTemplate({columnIndexes});
}

/** Returns a template of `formKind`, with the columns of `source` that suit its fields. */
export function suggestTemplate(formKind, source) {
  return createMappedTemplate(formKind, classifyColumns(source));
}

/**
 * @param {import('./source').Source} source
 * @returns {import('./templates').Mapping}
 */
export function suggestMapping(source) {
  const columns = classifyColumns(source);
  const templates = suggestFormKinds(columns).map(formKind =>
    createMappedTemplate(formKind, columns),
  );
  return {
    templates,
    details: suggestDetails(columns, templates),
    placeholderColumnIndex: null,
  };
}
