import {addRecord, tap, enterText} from '../../support/app';
import {expectText} from '../../support/assertions';
import {
  LINK,
  answerDialog,
  createText,
  launchBatchSetup,
  launchComposer,
  startBatch,
} from '../../support/writing';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)/;
const FAILURE_TITLE = '没能保存这次更改';

async function tapMenuItem(title) {
  await tap('甲的操作');
  await tap(title);
}

async function editDraft() {
  await tap(/^甲，/);
  await enterText('文本', '丙');
  await tap('保存');
}

async function deleteDraft() {
  await tapMenuItem('删除');
  await answerDialog('删除');
}

async function retryAfterRecovery({libraries}) {
  libraries.sqlite.clearFailures();
  await tap('重试');
}

test.each([
  ['adding', () => addRecord('文本', {文本: '丙'})],
  ['editing', editDraft],
  ['deleting', deleteDraft],
  ['moving', () => tapMenuItem('下移')],
  ['deselecting', () => tap('选择甲', 'checkbox')],
])(
  '%s a draft changes nothing until the retry succeeds',
  async (_, changeDrafts) => {
    const phone = await launchComposer([createText('甲'), createText('乙')]);
    const drafts = await phone.storage.drafts.list();
    phone.libraries.sqlite.failStatements(WRITE_STATEMENT);
    await changeDrafts();
    expectText(FAILURE_TITLE);
    expect(await phone.storage.drafts.list()).toEqual(drafts);

    await retryAfterRecovery(phone);

    expect(await phone.storage.drafts.list()).not.toEqual(drafts);
  },
);

test('a failed log entry does not hide the outcome of a write', async () => {
  const phone = await launchComposer([LINK]);
  phone.libraries.sqlite.failStatements(WRITE_STATEMENT);

  await tap('写入');

  expectText('写入完成');
});

test('a batch that cannot be stored touches no tag until the retry', async () => {
  const phone = await launchBatchSetup(1);
  phone.libraries.sqlite.failStatements(WRITE_STATEMENT);
  await startBatch();
  expect(phone.getEvents('tagContact')).toEqual([]);

  await retryAfterRecovery(phone);

  expectText('全部写好了');
});
