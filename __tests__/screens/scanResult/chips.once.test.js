import {expectNoText, expectText} from '../../support/assertions';
import {openScanResult} from '../../support/reading';
import {SAMPLE_LINK} from '../../support/tools';
import {SAMPLE_PASSWORD, answerPasswordPrompt} from '../../support/writing';

test.each([
  ['feiju', '飞聚 213'],
  ['fudan', '复旦 FM11NT021'],
  ['ntag213f', 'NTAG213F'],
  ['noFastRead', 'NTAG213'],
])('the %s tag is read as %s, and takes a password', async (tagId, name) => {
  await openScanResult(tagId);

  [name, SAMPLE_LINK, '无密码', '可设密码'].forEach(expectText);
});

test.each(['ntag212', 'clone', 'iso7816'])(
  'the %s tag takes no password',
  async tagId => {
    await openScanResult(tagId);

    expectText('不能设密码');
    expectNoText('可设密码');
  },
);

test('a locked NTAG213 is not said to take a password', async () => {
  await openScanResult('readOnly');

  expectText('无密码');
  expectNoText('可设密码');
});

test('a write-protected Feiju chip has a password, and is not read-only', async () => {
  await openScanResult('feijuProtected');

  ['飞聚 213', '写入需密码'].forEach(expectText);
  expectNoText(/可写入/);
});

test('a read-protected Fudan chip is read with its password', async () => {
  await openScanResult('fudanProtected');

  await answerPasswordPrompt(SAMPLE_PASSWORD);

  ['复旦 FM11NT021', '读写需密码', SAMPLE_LINK].forEach(expectText);
});
