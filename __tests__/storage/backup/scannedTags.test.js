import {SAMPLE_TAGS} from '../../../dev/sampleTags';
import {createScan} from '../../../src/nfc/scan';
import {OLD_PASSWORD, createPhone} from '../../support/nfcPhone';
import {importText, openTestStorage} from '../../support/storage';

// Android reads every sample; iOS does not detect MIFARE Classic.
function scanSample(tagId) {
  return createPhone('android', tagId)
    .runTask(tagHandle => tagHandle.inspect({password: OLD_PASSWORD}))
    .then(createScan);
}

test.each(Object.keys(SAMPLE_TAGS))(
  'a scan of the sample %s survives save, export and import',
  async tagId => {
    const source = await openTestStorage();
    const target = await openTestStorage();
    const {snapshot} = await scanSample(tagId);
    const id = await source.savedTags.add(snapshot, {name: tagId});

    await importText(target, await source.backup.exportText());

    expect(await target.savedTags.get(id)).toMatchObject(snapshot);
  },
);
