const fs = require('fs');

const SEARCH_LABEL = '搜索名称、内容、备注或序列号';

/** From Home, saves the 200 tags of dev/preview/sampleCollection.js. */
async function addSampleTags(phone) {
  await phone.runPanelCommand('存入 200 个标签');
  await phone.expectText('3 个分组');
}

/** Taps an action of the Saved list, whether it is a button or in the menu. */
async function tapLibraryAction(phone, title) {
  const name = new RegExp(`^${title}(，|$)`);
  await phone.getButton('更多操作').waitFor();
  await phone.waitUntilIdle();
  if (!(await phone.getButton(name).isVisible())) {
    await phone.tap('更多操作');
  }
  await phone.tap(name);
}

/** Waits until a file of `extension` is shared, and resolves to its bytes. */
async function readSharedFile(phone, extension) {
  await phone.getEvents('share').filter({hasText: extension}).waitFor();
  const downloadPromise = phone.page.waitForEvent('download');
  await phone.runPanelCommand('下载刚分享的文件');
  return fs.readFileSync(await (await downloadPromise).path());
}

module.exports = {
  SEARCH_LABEL,
  addSampleTags,
  readSharedFile,
  tapLibraryAction,
};
