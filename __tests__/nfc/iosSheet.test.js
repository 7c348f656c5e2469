import {
  createMessage,
  createPhone,
  readTagState,
  runUntilSettled,
} from '../support/nfcPhone';

const writeMessage = tagHandle => tagHandle.write(createMessage(100));

async function listSheetStates(tagId) {
  const {runContact, device} = createPhone('ios', tagId);
  const sheetStates = new Set();
  device.subscribe(() => {
    const {systemSheet} = device.settings;
    if (systemSheet) {
      sheetStates.add(`${systemSheet.status} ${systemSheet.message}`);
    }
  });
  await runContact(writeMessage);
  await jest.advanceTimersByTimeAsync(0);
  return [...sheetStates];
}

test('the sheet shows each step and then the success', async () => {
  expect(await listSheetStates('url')).toEqual([
    'active step:waiting',
    'active step:reading',
    'active step:writing',
    'active step:verifying',
    'active success',
    'success success',
  ]);
});

test('the sheet shows the message of a failure', async () => {
  expect(await listSheetStates('readOnly')).toContain('error readOnly');
});

test('a removed tag gets 2 s to return', async () => {
  const {runContact} = createPhone('ios', 'url', {tagFault: 'readRemoval'});
  const {error} = await runContact(readTagState);
  expect([error.code, performance.now()]).toEqual(['lost', 2000]);
});

test('a session right after another waits for 2 s and then works', async () => {
  const {runTask} = createPhone('ios', 'url');
  await runTask(readTagState);
  const onStep = jest.fn();
  await runTask(readTagState, {onStep});
  expect(onStep).toHaveBeenNthCalledWith(1, 'starting');
  expect(performance.now()).toBe(2000);
});

test.each(['terminated', 'busy'])(
  'readerFault=%s gives readerFailed',
  async readerFault => {
    const {runContact} = createPhone('ios', 'url', {readerFault});
    expect((await runContact(readTagState)).error.code).toBe('readerFailed');
  },
);

test('a session after one that never called back gives readerFailed', async () => {
  const {runContact} = createPhone('ios', 'url', {readerFault: 'hung'});
  await runContact(readTagState);
  expect((await runContact(readTagState)).error.code).toBe('readerFailed');
});

test('a tag that arrives too late for a write receives no command', async () => {
  const {runContact} = createPhone('ios', 'url', {tagDelayMs: 58000});
  expect(await runContact(writeMessage)).toMatchObject({
    error: {code: 'timeout'},
    isTagChanged: false,
  });
});

describe('a series', () => {
  /** Resolves to the error codes of `contactCount` contacts, and the sheet count. */
  async function runSeries(phone, contactCount, task) {
    const session = phone.nfc.openSession({isSeries: true});
    const errorCodes = [];
    let skippedUid;
    for (let index = 0; index < contactCount; index++) {
      const {uid, error} = await runUntilSettled(
        session.runContact(task, {skippedUid, getStepMessage: String}),
      );
      errorCodes.push(error?.code);
      skippedUid = uid;
      phone.simulator.liftTag();
    }
    const sheets = phone.device.events.filter(
      ({type}) => type === 'systemSheet',
    );
    return {errorCodes: errorCodes.filter(Boolean), sheetCount: sheets.length};
  }

  test('of 40 tags, one every 3 s, needs at most 8 sheets', async () => {
    const phone = createPhone('ios', 'stickerRoll', {
      tagDelayMs: 3000,
      commandDelayMs: 10,
    });
    const {errorCodes, sheetCount} = await runSeries(phone, 40, writeMessage);
    expect(errorCodes).toEqual([]);
    expect(sheetCount).toBeLessThanOrEqual(8);
  });

  test.each([1000, 5200, 11000, 14900, 50000])(
    'finishes each write of 4.5 s with a tag every %i ms',
    async tagDelayMs => {
      const phone = createPhone('ios', 'stickerRoll', {
        tagDelayMs,
        commandDelayMs: 130,
      });
      expect((await runSeries(phone, 6, writeMessage)).errorCodes).toEqual([]);
    },
  );

  test('closes a sheet that it replaces without naming a tag or a step', async () => {
    const phone = createPhone('ios', 'stickerRoll', {
      tagDelayMs: 4600,
      commandDelayMs: 100,
    });
    const messages = [];
    phone.device.subscribe(() =>
      messages.push(phone.device.settings.systemSheet?.message),
    );

    await runSeries(phone, 4, writeMessage);

    const closeIndex = messages.indexOf(undefined, messages.indexOf('waiting'));
    expect(messages[closeIndex - 1]).toBe('starting');
  });

  test('continues in the same sheet after a tag was removed', async () => {
    const phone = createPhone('ios', 'stickerRoll', {tagDelayMs: 3000});
    phone.simulator.removeTagAtCommand(5);
    expect(await runSeries(phone, 2, writeMessage)).toEqual({
      errorCodes: ['lost'],
      sheetCount: 1,
    });
  });
});
