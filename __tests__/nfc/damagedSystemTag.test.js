import {createNdefTag} from '../../dev/tags/ndefTag';
import {
  UID,
  createMessage,
  createPhone,
  readTagState,
} from '../support/nfcPhone';

function createIphoneWithDamagedTag() {
  const messageBytes = createMessage(40).slice(0, 20);
  return createPhone(
    'ios',
    createNdefTag({family: 'iso7816', uid: UID, capacity: 254, messageBytes}),
  );
}

test('iOS reads a damaged system NDEF tag as malformed', async () => {
  const {runTask} = createIphoneWithDamagedTag();
  await expect(
    runTask(tagHandle => readTagState(tagHandle)),
  ).rejects.toMatchObject({
    code: 'malformed',
  });
});

test('iOS can rewrite a damaged system NDEF tag', async () => {
  const {runTask} = createIphoneWithDamagedTag();
  const {messageBytes} = await runTask(tagHandle =>
    tagHandle.write(createMessage(30)),
  );
  expect(messageBytes).toEqual(createMessage(30));
});

test('iOS does not report a signal drop as malformed', async () => {
  const {runTask, simulator} = createPhone('ios', 'iso7816');
  simulator.dropSignalAtCommand(1);
  const {usedBytes} = await runTask(tagHandle => readTagState(tagHandle));
  expect(usedBytes).toBeGreaterThan(0);
});
