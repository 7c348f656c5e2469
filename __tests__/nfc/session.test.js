import {NFC_STEP} from '../../src/nfc';
import {
  PLATFORMS,
  createMessage,
  createPhone,
  readTagState,
} from '../support/nfcPhone';

const writeMessage = tagHandle => tagHandle.write(createMessage(100));
const flushTasks = () => jest.advanceTimersByTimeAsync(0);

const ABORT = ['an abort', 'cancelled', ({controller}) => controller.abort()];
const COMMON_EXITS = [
  [
    'backgrounding',
    'cancelled',
    ({appState}) => appState.setState('background'),
  ],
  ['60 s', 'timeout', () => jest.advanceTimersByTime(60000)],
];
const PLATFORM_EXITS = {
  ios: [
    'a cancel on the system sheet',
    'cancelled',
    ({simulator}) => simulator.cancelSystemSheet(),
  ],
  android: [
    'NFC switched off',
    'disabled',
    ({device}) => device.updateSettings({nfcState: 'off'}),
  ],
};

describe.each(PLATFORMS)('an NFC session on %s', platform => {
  async function startSession(task, settings) {
    const phone = createPhone(platform, 'blank213', settings);
    const controller = new AbortController();
    const outcome = phone.startContact(task, {signal: controller.signal});
    await flushTasks();
    return {...phone, controller, outcome};
  }

  async function startWriting() {
    const context = await startSession(writeMessage, {commandDelayMs: 10});
    await jest.advanceTimersByTimeAsync(75);
    return context;
  }

  describe.each([ABORT, ...COMMON_EXITS, PLATFORM_EXITS[platform]])(
    'ended by %s',
    (_, code, exit) => {
      test(`gives ${code} while waiting`, async () => {
        const context = await startSession(readTagState, {tagFault: 'noTag'});
        exit(context);
        expect(await context.outcome).toMatchObject({
          error: {code},
          uid: undefined,
          isTagChanged: false,
        });
      });

      test('is released for the next one', async () => {
        const context = await startSession(readTagState, {tagFault: 'noTag'});
        exit(context);
        await context.outcome;
        context.appState.setState('active');
        context.device.updateSettings({tagFault: 'none', nfcState: 'on'});
        expect((await context.runTask(readTagState)).tagType).toBe('ntag213');
      });
    },
  );

  describe.each([...COMMON_EXITS, PLATFORM_EXITS[platform]])(
    'interrupted by %s',
    (_, __, exit) => {
      test('gives lost after a WRITE', async () => {
        const context = await startWriting();
        exit(context);
        expect(await context.outcome).toMatchObject({
          error: {code: 'lost'},
          isTagChanged: true,
        });
      });

      test('sends no further command', async () => {
        const context = await startWriting();
        const commandCount = context.simulator.getCommandCount();
        exit(context);
        await jest.advanceTimersByTimeAsync(1000);
        expect(context.simulator.getCommandCount()).toBe(commandCount);
      });
    },
  );

  test('finishes a write that has begun before an abort', async () => {
    const {controller, outcome} = await startWriting();
    controller.abort();
    await jest.advanceTimersByTimeAsync(1000);
    expect((await outcome).result.messageBytes).toEqual(createMessage(100));
  });

  test('is released after an abort at any moment of its start', async () => {
    const {startContact, runTask, device} = createPhone(platform, 'url');
    for (let tickCount = 0; tickCount < 60; tickCount++) {
      await jest.advanceTimersByTimeAsync(2000);
      device.updateSettings({tagFault: 'noTag'});
      const controller = new AbortController();
      const outcome = startContact(readTagState, {signal: controller.signal});
      for (let tick = 0; tick < tickCount; tick++) {
        await Promise.resolve();
      }
      controller.abort();
      await outcome;
      device.updateSettings({tagFault: 'none'});
      expect((await runTask(readTagState)).tagType).toBe('ntag213');
    }
  });

  test('times out on a release that never settles', async () => {
    const {runTask, runContact, nfcLibrary} = createPhone(platform, 'url');
    await runTask(async () => {
      jest
        .spyOn(nfcLibrary.default, 'cancelTechnologyRequest')
        .mockReturnValueOnce(new Promise(() => {}));
    });
    const startTime = performance.now();
    await runContact(readTagState);
    expect(performance.now() - startTime).toBeLessThan(10000);
  });

  test('finds no tag with a signal that is already aborted', async () => {
    const {runContact, device} = createPhone(platform, 'url');
    const controller = new AbortController();
    controller.abort();
    const {error} = await runContact(readTagState, {signal: controller.signal});
    expect(error.code).toBe('cancelled');
    expect(device.events).toEqual([]);
  });

  test('continues while the app is inactive', async () => {
    const {appState, device, outcome} = await startSession(readTagState, {
      tagFault: 'noTag',
    });
    appState.setState('inactive');
    device.updateSettings({tagFault: 'none'});
    expect((await outcome).result.tagType).toBe('ntag213');
  });

  test('finishes a write that starts just before the wait would end', async () => {
    const {runTask} = createPhone(platform, 'blank213', {
      tagDelayMs: platform === 'ios' ? 54900 : 59900,
      commandDelayMs: 100,
    });
    expect((await runTask(writeMessage)).isChanged).toBe(true);
  });

  test('reports each step of a write once', async () => {
    const onStep = jest.fn();
    await createPhone(platform, 'url').runTask(writeMessage, {onStep});
    expect(onStep.mock.calls.flat()).toEqual([
      NFC_STEP.WAITING,
      NFC_STEP.READING,
      NFC_STEP.WRITING,
      NFC_STEP.VERIFYING,
    ]);
  });

  test('reports no change after an abort just before the first WRITE', async () => {
    const controller = new AbortController();
    const outcome = await createPhone(platform, 'url').runContact(
      writeMessage,
      {
        signal: controller.signal,
        onStep: step => step === NFC_STEP.WRITING && controller.abort(),
      },
    );
    expect(outcome).toMatchObject({
      error: {code: 'cancelled'},
      isTagChanged: false,
    });
  });

  test('cancels a second session while one is open', async () => {
    const {startContact} = await startSession(readTagState, {
      tagFault: 'noTag',
    });
    expect((await startContact(readTagState)).error.code).toBe('cancelled');
  });

  test('refuses another tag than expectedUid before any command', async () => {
    const {runTask, simulator, simulatedTag} = createPhone(platform, 'url');
    await expect(
      runTask(writeMessage, {expectedUid: '04000000000000'}),
    ).rejects.toMatchObject({code: 'uidMismatch', uid: simulatedTag.uid});
    expect(simulator.getCommandCount()).toBe(0);
  });

  test('stops when a reconnection finds another tag', async () => {
    const {runTask, simulator, nfcLibrary} = createPhone(platform, 'url');
    simulator.dropSignalAtCommand(0);
    const result = runTask(async tagHandle => {
      jest
        .spyOn(nfcLibrary.default, 'getTag')
        .mockResolvedValue({id: '04000000000000', tech: 'mifare'});
      await Promise.allSettled([writeMessage(tagHandle)]);
      return writeMessage(tagHandle);
    });
    await expect(result).rejects.toMatchObject({
      code: 'lost',
      isTagChanged: false,
    });
    expect(simulator.getCommandCount()).toBe(1);
  });

  test('gives unsupported without a reader', async () => {
    const {outcome} = await startSession(readTagState, {nfcState: 'absent'});
    expect((await outcome).error.code).toBe('unsupported');
  });

  test('leaves no timer running', async () => {
    await createPhone(platform, 'clone').runTask(readTagState);
    await flushTasks();
    expect(jest.getTimerCount()).toBe(0);
  });

  describe('a programming error', () => {
    const cause = new TypeError('injected');

    test('in the task is unexpected and keeps its cause', async () => {
      const {runContact} = createPhone(platform, 'url');
      const {error} = await runContact(() => Promise.reject(cause));
      expect(error).toMatchObject({code: 'unexpected', cause});
    });

    test('in transceive is not treated as a response of the tag', async () => {
      const {runContact, nfcLibrary} = createPhone(platform, 'url');
      jest
        .spyOn(nfcLibrary.default.nfcAHandler, 'transceive')
        .mockRejectedValue(cause);
      const {error} = await runContact(readTagState);
      expect(error).toMatchObject({code: 'unexpected', cause});
    });
  });
});
