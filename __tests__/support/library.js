import {screen} from '@testing-library/react-native';
import {advanceTime, enterText, launchApp, tap} from './app';
import {tapMenuItem} from './reading';
import {createNames, createTag} from './storage';

export const SEARCH_LABEL = '搜索名称、内容、备注或序列号';

/**
 * Starts the app on the Saved list of `entries`, oldest first. Each is `{name,
 * note, groupName, inspectionResult}` with any fields of a snapshot.
 */
export async function openLibrary(entries, settings) {
  const phone = await launchApp(settings);
  const {savedTags, groups} = phone.storage;
  for (const [index, entry] of entries.entries()) {
    const {name, note, groupName, inspectionResult, ...fields} = entry;
    const group = groupName && (await groups.findOrCreate(groupName));
    const uid = String(index).padStart(14, '0');
    const id = await savedTags.add(createTag({uid, ...fields}), {
      name,
      note,
      groupId: group?.id,
    });
    if (inspectionResult) {
      await savedTags.recordInspection([id], inspectionResult);
    }
  }
  await tap(/^已保存/);
  return phone;
}

/** Adds `tagCount` tags in one transaction, which is faster than a save for each. */
export async function importNamedTags({storage}, tagCount) {
  const now = new Date().toISOString();
  const entries = createNames(tagCount).map(name =>
    createTag({
      id: name,
      name,
      isNameTyped: true,
      note: '',
      groupName: null,
      fingerprint: name,
      createdAt: now,
      updatedAt: now,
    }),
  );
  await Promise.all([
    storage.backup.importContents({entries, emptyGroupNames: []}),
    advanceTime(),
  ]);
}

export function searchLibrary(query) {
  return enterText(SEARCH_LABEL, query);
}

/** Starts a selection and checks the rows of `names`. */
export async function selectRows(names) {
  await tap('选择');
  for (const name of names) {
    await tap(new RegExp(`^${name}，`), 'checkbox');
  }
}

/** Taps an action of the Saved list, whether it is a button or in the menu. */
export function tapLibraryAction(title) {
  const name = new RegExp(`^${title}(，|$)`);
  return screen.queryByRole('button', {name}) ? tap(name) : tapMenuItem(name);
}

/** From the group picker, creates and chooses the group `name`. */
export async function createGroup(name) {
  await tap('新建分组');
  await enterText('分组名称', name);
  await tap('创建');
}
