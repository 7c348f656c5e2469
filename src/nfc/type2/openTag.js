import {createError} from '../../utils/errors';
import {createIncompatibleError, createTagState} from '../tagState';
import {createChannel} from './channel';
import {FIRST_USER_PAGE, findChip} from './chips';
import {readConfig} from './config';
import {createMemory} from './memory';

function createPasswordRequiredError(uid) {
  return createError('passwordRequired', `tag uid=${uid} requires a password`);
}

function createRefusalError(uid, chip, page) {
  if (chip) {
    return createPasswordRequiredError(uid);
  }
  // An unidentified chip that withholds user pages has a protection scheme of
  // its own. One that withholds the first pages is not a Type 2 tag.
  const [reason, tagType] =
    page >= FIRST_USER_PAGE
      ? ['protected', 'ultralight']
      : ['notNdef', 'unknown'];
  return createIncompatibleError(
    reason,
    createTagState({uid, tagType, problem: reason}),
  );
}

/** Proves `password` to the tag, unless one is already proven. */
export async function authenticate(tag, password) {
  const {uid, channel, memory} = tag;
  if (channel.isAuthenticated()) {
    return;
  }
  if (!password) {
    throw createPasswordRequiredError(uid);
  }
  if (!(await channel.authenticate(password))) {
    throw createError('authFailed', `tag uid=${uid} refused the password`);
  }
  tag.isConfigWithheld = false;
  memory.enableBlockReads();
}

/** Identifies the chip, which is null if unknown, and reads its configuration. */
export async function openTag(connection, onProgress) {
  const {uid} = connection;
  const channel = createChannel(connection, onProgress);
  const version = await channel.getVersion();
  const chip = version && findChip(version);
  const memory = createMemory(channel, chip, page =>
    createRefusalError(uid, chip, page),
  );
  const tag = {uid, chip, channel, memory, onProgress};
  tag.isConfigWithheld = Boolean(chip) && !(await readConfig(tag));
  if (tag.isConfigWithheld) {
    // Another app may have set AUTH0 beyond the end of the message.
    memory.disableBlockReads();
  }
  return tag;
}
