import {createMifareClassicTag} from '../../dev/tags/mifareClassicTag';
import {createNdefTag} from '../../dev/tags/ndefTag';
import {createType2Tag} from '../../dev/tags/type2Tag';
import {
  EMPTY_MESSAGE,
  UID,
  createMessage,
  createPhone,
} from '../support/nfcPhone';

const MESSAGE = createMessage(30);

describe.each([
  [
    'Type 2',
    () =>
      createType2Tag({chipName: 'ultralight', uid: UID, isFormatted: false}),
  ],
  [
    'ISO 15693',
    () =>
      createNdefTag({
        family: 'iso15693',
        uid: UID,
        capacity: 312,
        ndefState: 'formattable',
      }),
  ],
])('an unformatted %s tag', (_, createTag) => {
  test('is formatted, written and read back on Android', async () => {
    const {runTask} = createPhone('android', createTag());
    expect(await runTask(tagHandle => tagHandle.write(MESSAGE))).toMatchObject({
      messageBytes: MESSAGE,
      isChanged: true,
    });
  });

  test('is incompatible on iOS', async () => {
    const {runTask} = createPhone('ios', createTag());
    await expect(
      runTask(tagHandle => tagHandle.write(MESSAGE)),
    ).rejects.toMatchObject({
      code: 'incompatible',
      isTagChanged: false,
    });
  });
});

describe('a MIFARE Classic card on Android', () => {
  const USED_CARDS = [
    ['another key in its last sector', {15: {keyHex: 'A0A1A2A3A4A5'}}],
    ['data under the factory key', {7: {dataHex: '01'}}],
    ['data beside its manufacturer block', {0: {dataHex: '01'}}],
  ];
  const createCardPhone = sectors =>
    createPhone('android', createMifareClassicTag({uid: '93D04A17', sectors}));

  test('is formatted and written in its factory state', async () => {
    const {runTask} = createCardPhone({});
    expect(await runTask(tagHandle => tagHandle.write(MESSAGE))).toMatchObject({
      messageBytes: MESSAGE,
    });
  });

  describe.each(USED_CARDS)('with %s', (_, sectors) => {
    test.each([
      ['a write', MESSAGE],
      ['an erase', EMPTY_MESSAGE],
    ])('is not formatted by %s', async (__, messageBytes) => {
      const {runTask} = createCardPhone(sectors);
      await expect(
        runTask(tagHandle => tagHandle.write(messageBytes)),
      ).rejects.toMatchObject({reason: 'notNdef', isTagChanged: false});
    });
  });

  test('is not formatted when it leaves during the check', async () => {
    const {runTask, simulator} = createCardPhone({});
    simulator.removeTagAtCommand(9);
    await expect(
      runTask(tagHandle => tagHandle.write(MESSAGE)),
    ).rejects.toMatchObject({code: 'lost', isTagChanged: false});
  });
});
