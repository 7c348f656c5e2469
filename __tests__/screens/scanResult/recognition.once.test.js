import {scanTag, tap} from '../../support/app';
import {expectNoText, expectText} from '../../support/assertions';
import {openScanResult, scanRecords} from '../../support/reading';
import {createTextRecord} from '../../support/storage';

const RECORDS = [createTextRecord('前台')];

async function saveTag() {
  const phone = await openScanResult(RECORDS);
  await tap('保存');
  await tap('返回');
  return phone;
}

test('a saved tag shows its name and that it is unchanged', async () => {
  await scanRecords(await saveTag(), RECORDS);

  expectText('已保存为“前台”，内容没有变化');
});

test('a saved tag with other content is reported as changed', async () => {
  await scanRecords(await saveTag(), [createTextRecord('被改过')]);

  expectText('已保存为“前台”，但内容与保存时不同');
});

test('a saved blank tag that is now damaged is reported as changed', async () => {
  const phone = await openScanResult('blank213');
  await tap('保存');
  await tap('返回');
  // The NDEF TLV now claims more bytes than the chip has.
  phone.simulator.getTag('blank213').getPage(4).set([0x03, 0xf0, 0xd1, 0x01]);

  await scanTag(phone, 'blank213');

  expectText('已保存为“空白标签”，但内容与保存时不同');
});

test('the next tag does not inherit the notice', async () => {
  const phone = await saveTag();
  await scanRecords(phone, RECORDS);

  await scanTag(phone, 'url');

  expectNoText(/已保存为/);
});

test('a failed lookup is reported beside the records', async () => {
  const phone = await saveTag();
  phone.libraries.sqlite.failStatements(/fingerprint = /);

  await scanRecords(phone, RECORDS);

  ['没能与已保存的标签比对。', '前台'].forEach(expectText);
});
