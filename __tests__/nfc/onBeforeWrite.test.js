import {createError} from '../../src/utils/errors';
import {PLATFORMS, createMessage, createPhone} from '../support/nfcPhone';

const MESSAGE = createMessage(30);

describe.each(PLATFORMS)('on %s', platform => {
  function startWrite(tag, messageBytes = MESSAGE, options = {}) {
    const phone = createPhone(platform, tag);
    return {
      ...phone,
      result: phone.runSession(found => found.write(messageBytes, options)),
    };
  }

  describe.each(['url', 'iso7816'])('onBeforeWrite on %s', tagId => {
    test('receives the state before the write', async () => {
      const onBeforeWrite = jest.fn();
      const {result, storedTag} = startWrite(tagId, MESSAGE, {onBeforeWrite});
      const messageBytes = storedTag.getMessageBytes();
      await result;
      expect(onBeforeWrite.mock.calls).toMatchObject([[{messageBytes}]]);
    });

    test('runs when nothing differs', async () => {
      const onBeforeWrite = jest.fn();
      const {runSession, storedTag} = createPhone(platform, tagId);
      await runSession(tag =>
        tag.write(storedTag.getMessageBytes(), {onBeforeWrite}),
      );
      expect(onBeforeWrite).toHaveBeenCalledTimes(1);
    });

    test('does not run when a check fails', async () => {
      const onBeforeWrite = jest.fn();
      const {result} = startWrite(tagId, createMessage(3000), {onBeforeWrite});
      await expect(result).rejects.toMatchObject({code: 'capacity'});
      expect(onBeforeWrite).not.toHaveBeenCalled();
    });

    test('aborts the write with its own error', async () => {
      const onBeforeWrite = () =>
        Promise.reject(createError('occupied', 'tag has content'));
      const {result, storedTag} = startWrite(tagId, MESSAGE, {onBeforeWrite});
      await expect(result).rejects.toMatchObject({
        code: 'occupied',
        uid: storedTag.uid,
        isTagChanged: false,
      });
    });
  });
});
