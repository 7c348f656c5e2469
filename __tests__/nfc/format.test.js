import {createNdefTag} from '../../dev/tags/ndefTag';
import {createType2Tag} from '../../dev/tags/type2Tag';
import {UID, createMessage, createPhone} from '../support/nfcPhone';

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
    const {runSession} = createPhone('android', createTag());
    expect(await runSession(tag => tag.write(MESSAGE))).toMatchObject({
      messageBytes: MESSAGE,
      isChanged: true,
    });
  });

  test('runs onBeforeWrite once on Android', async () => {
    const onBeforeWrite = jest.fn();
    const {runSession} = createPhone('android', createTag());
    await runSession(tag => tag.write(MESSAGE, {onBeforeWrite}));
    expect(onBeforeWrite).toHaveBeenCalledTimes(1);
  });

  test('is incompatible on iOS', async () => {
    const {runSession} = createPhone('ios', createTag());
    await expect(runSession(tag => tag.write(MESSAGE))).rejects.toMatchObject({
      code: 'incompatible',
      isTagChanged: false,
    });
  });
});
