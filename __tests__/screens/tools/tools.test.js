import {getButton, tap} from '../../support/app';
import {expectText} from '../../support/assertions';
import {SAMPLE_LINK, eraseTag, lockTag} from '../../support/tools';
import {
  SAMPLE_PASSWORD,
  launchMemberApp,
  removePassword,
  setPassword,
} from '../../support/writing';
import {copyMemory, readLink, readRecords} from '../../support/writingDevice';

const TOOL_RUNNERS = {
  erase: eraseTag,
  lock: lockTag,
  setPwd: setPassword,
  removePwd: () => removePassword(SAMPLE_PASSWORD),
};

test.each([
  ['erase', 'blank213', '标签本来就是空的'],
  ['erase', 'readOnly', '标签是只读的'],
  ['erase', 'unsupportedProtected', '标签受到保护'],
  ['lock', 'readOnly', '这个标签早已锁定'],
  ['lock', 'damaged', '标签内容已损坏'],
  ['lock', 'blank213', '空白标签不能锁定'],
  ['setPwd', 'clone', '无法给这种芯片设置密码'],
  ['setPwd', 'configLocked', '标签的设置已被冻结'],
  ['setPwd', 'readOnly', '标签已锁定'],
  ['setPwd', 'lockedWithOpenConfig', '标签已锁定'],
  ['removePwd', 'url', '这个标签没有密码'],
  ['removePwd', 'unsupportedProtected', '标签受到保护'],
])(
  '%s leaves the %s tag unchanged and says %s',
  async (operation, tagId, title) => {
    const phone = await launchMemberApp({tagId});
    const expectedMemory = copyMemory(phone, tagId);

    await TOOL_RUNNERS[operation]();

    expectText(title);
    expectText(/没有改动/);
    expect(copyMemory(phone, tagId)).toEqual(expectedMemory);
  },
);

describe('Erase', () => {
  test('empties the tag and returns to Tools', async () => {
    const phone = await launchMemberApp({tagId: 'url'});
    await eraseTag();

    await tap('完成');

    expect(readRecords(phone, 'url')).toEqual([]);
    expect(getButton(/^锁定标签/)).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const phone = await launchMemberApp({tagId: 'url'});
    await eraseTag();

    await tap('撤销，恢复原来的内容');

    expect(readLink(phone, 'url')).toBe(SAMPLE_LINK);
  });
});
