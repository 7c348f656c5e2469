import {createType2Tag} from '../../dev/tags/type2Tag';
import {createEraseJob} from '../../src/nfc/jobs';
import {UID, createMessage, createPhone} from '../support/nfcPhone';

async function eraseNtag215(messageBytes) {
  const storedTag = createType2Tag({
    chipName: 'ntag215',
    uid: UID,
    messageBytes,
  });
  const {runSession} = createPhone('android', storedTag);
  return runSession(tag => createEraseJob().run(tag, {}));
}

test('an erase keeps the old message for undo', async () => {
  const {replacedMessage} = await eraseNtag215(createMessage(491));
  expect(replacedMessage).toEqual(createMessage(491));
});

test('a message beyond the write limit is not offered for undo', async () => {
  const {replacedMessage} = await eraseNtag215(createMessage(497));
  expect(replacedMessage).toBeNull();
});
