import uuid from 'react-native-uuid';
import {createError} from '../utils/errors';
import {foldText} from '../utils/text';
import {parseName} from './names';
import {insertRows, updateRow} from './statements';
import {getSortKey} from './textKeys';

/**
 * @typedef {object} TagGroup
 * @property {string} id
 * @property {string} name
 * @property {number} tagCount
 */

const SELECT_GROUPS = 'SELECT id, name, tag_count AS tagCount FROM tag_groups';

function getNameColumns(name) {
  return {
    name: parseName(name),
    folded_name: foldText(name),
    sort_key: getSortKey(name),
  };
}

/** Resolves to the TagGroup called `name`, whatever its case and width, or null. */
export function selectGroupByName(connection, name) {
  return connection.getFirstAsync(`${SELECT_GROUPS} WHERE folded_name = ?`, [
    foldText(name),
  ]);
}

/** Resolves to every TagGroup, in the natural order of names. */
export function selectGroups(connection) {
  return connection.getAllAsync(`${SELECT_GROUPS} ORDER BY sort_key, name`);
}

/** As `selectGroupByName`, but creates a missing group. It takes the connection of a running write. */
export async function findOrCreateGroup(connection, name) {
  const group = await selectGroupByName(connection, name);
  if (group) {
    return group;
  }
  const row = {id: uuid.v4(), ...getNameColumns(name)};
  await insertRows(connection, 'tag_groups', [row]);
  return {id: row.id, name: row.name, tagCount: 0};
}

async function renameGroup(connection, id, name) {
  const groupWithName = await selectGroupByName(connection, name);
  if (groupWithName && groupWithName.id !== id) {
    throw createError(
      'duplicateName',
      `group id=${groupWithName.id} already has the name`,
    );
  }
  if (!(await updateRow(connection, 'tag_groups', id, getNameColumns(name)))) {
    throw createError('notFound', `no group has id=${id}`);
  }
}

export function createGroupRepository(database) {
  return {
    list: () => database.read(selectGroups),

    findOrCreate: name =>
      database.write(connection => findOrCreateGroup(connection, name)),

    /** Rejects with `duplicateName` when another group has `name`. */
    rename: (id, name) =>
      database.write(connection => renameGroup(connection, id, name)),

    /** Deletes a group and keeps its tags. */
    remove: id =>
      database.write(async connection => {
        await connection.runAsync('DELETE FROM tag_groups WHERE id = ?', [id]);
      }),
  };
}
