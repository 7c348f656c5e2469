import {MAX_NAME_LENGTH} from '../../constants/savedTagLimits';
import {SCOPE_FIELD, createNewPasswordFields} from '../../forms/passwordForms';
import {formatDate} from '../../utils/dates';
import {collapseWhitespace, truncateText} from '../../utils/text';
import {listProblemItems, listWritableItems} from './review';

const TABLE_EXTENSION = /\.(?:xlsx|csv|tsv|txt)$/i;
const UNNAMED_FILE = /^(?:工作簿|新建|未命名|book|untitled|sheet)/i;

/**
 * Where the written tags are saved.
 *
 * @typedef {object} Destination
 * @property {boolean} shouldSave
 * @property {?{id?: string, name: string}} group Without `id`, it may not exist yet.
 */

/** The password that a batch sets. */
export const PASSWORD_FIELDS = [
  ...createNewPasswordFields(),
  {...SCOPE_FIELD, defaultValue: 'writesOnly'},
];

/** Android can give a document ID in place of a file's name. */
export function isTableFileName(fileName) {
  return TABLE_EXTENSION.test(fileName);
}

/** Returns a group name: the file's name, else the table's title, else the date. */
export function suggestGroupName({fileName = '', titles = []} = {}) {
  const isNamedFile = isTableFileName(fileName) && !UNNAMED_FILE.test(fileName);
  const name = [
    isNamedFile ? fileName.replace(TABLE_EXTENSION, '') : '',
    ...titles,
  ]
    .map(collapseWhitespace)
    .find(Boolean);
  return truncateText(name ?? formatDate(new Date()), MAX_NAME_LENGTH);
}

/**
 * @param {import('./review').ReviewedItem[]} items
 * @param {Destination} destination
 * @param {{shouldOverwrite?: boolean, passwordScope?: ?string}} [options]
 * @returns {import('../model').BatchPlan}
 */
export function createWritePlan(
  items,
  {shouldSave, group},
  {shouldOverwrite = false, passwordScope = null} = {},
) {
  const groupName = shouldSave && group ? group.name : null;
  return {
    mode: 'write',
    title: groupName ?? '',
    groupName,
    options: {
      shouldSave,
      contentPolicy: shouldOverwrite ? 'overwrite' : 'ask',
      passwordAction: passwordScope ? 'set' : 'keep',
      excludedNames: listProblemItems(items).map(
        ({name, row}) => name || `第 ${row.rowNumber} 行`,
      ),
    },
    items: listWritableItems(items).map(({name, note, records}) => ({
      name,
      note,
      records,
      passwordScope,
    })),
  };
}
