import {createNdefTag} from '../../dev/tags/ndefTag';
import {
  PLATFORMS,
  UID,
  createMessage,
  createPhone,
  readTagState,
  runUntilSettled,
} from '../support/nfcPhone';

const MESSAGE = createMessage(30);
const writeMessage = tagHandle => tagHandle.write(MESSAGE);
const createBlankSystemTag = () =>
  createNdefTag({family: 'iso7816', uid: UID, capacity: 254});

describe.each(PLATFORMS)('a tag that stays in the field on %s', platform => {
  test('is found by a session that starts later', async () => {
    const {runTask, simulator, nfc} = createPhone(platform, 'url');
    await nfc.getAvailability();
    simulator.placeTag();
    expect((await runTask(readTagState)).tagType).toBe('ntag213');
  });

  test('is used by two sessions in one contact', async () => {
    const {runTask, device} = createPhone(platform, 'url');
    await runTask(readTagState);
    await runTask(writeMessage);
    expect(
      device.events.filter(({type}) => type === 'tagContact'),
    ).toHaveLength(1);
  });

  test('is no longer blank after a system write', async () => {
    const {runTask} = createPhone(platform, createBlankSystemTag());
    await runTask(writeMessage);
    const {messageBytes} = await runTask(tagHandle =>
      tagHandle.inspect({isBeforeWrite: true}),
    );
    expect(messageBytes).toEqual(MESSAGE);
  });

  test('is read-only after a system lock', async () => {
    const {runTask} = createPhone(platform, 'iso7816');
    await runTask(tagHandle => tagHandle.lock());
    expect((await runTask(readTagState)).locked).toBe(true);
  });

  describe('as skippedUid', () => {
    async function startSkipping() {
      const phone = createPhone(platform, 'url', {tagDelayMs: 1500});
      const {uid} = await phone.runTask(readTagState);
      const onStep = jest.fn();
      const outcome = phone.startContact(readTagState, {
        skippedUid: uid,
        onStep,
      });
      await jest.advanceTimersByTimeAsync(6000);
      return {...phone, onStep, outcome};
    }

    test('is ignored', async () => {
      const {onStep} = await startSkipping();
      expect(onStep).not.toHaveBeenCalledWith('reading');
    });

    test('is followed by the next tag', async () => {
      const {device, simulator, outcome} = await startSkipping();
      device.updateSettings({tagId: 'cafe'});
      const {uid} = await runUntilSettled(outcome);
      expect(uid).toBe(simulator.getTag('cafe').uid);
    });

    test('is accepted once it has left and returned', async () => {
      const {simulator, simulatedTag, outcome} = await startSkipping();
      simulator.liftTag();
      expect((await runUntilSettled(outcome)).uid).toBe(simulatedTag.uid);
    });
  });
});

test('on Android, a tag that follows a failed connection gets no command meant for the first', async () => {
  const phone = createPhone('android', 'url', {tagFault: 'noTag'});
  const {device, simulator} = phone;
  const outcome = phone.startContact(tagHandle => {
    device.updateSettings({tagId: 'blank213'});
    simulator.placeTag();
    return writeMessage(tagHandle);
  });
  await jest.advanceTimersByTimeAsync(0);

  simulator.passTag();

  expect((await runUntilSettled(outcome)).error?.code).toBe('lost');
  expect(simulator.getCommandCount()).toBe(0);
});
