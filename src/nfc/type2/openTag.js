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
      ? ['passwordUnsupported', 'ultralight']
      : ['notNdef', 'unknown'];
  return createIncompatibleError(reason, createTagState({uid, tagType}));
}

/** Proves the caller's password to the tag, unless that is already done. */
export async function authenticate({uid, channel, password}) {
  if (channel.isAuthenticated()) {
    return;
  }
  if (!password) {
    throw createPasswordRequiredError(uid);
  }
  if (!(await channel.authenticate(password))) {
    throw createError('authFailed', `tag uid=${uid} refused the password`);
  }
}

/**
 * Identifies the chip and resolves to `{uid, chip, channel, memory, password}`,
 * where `chip` is null if unidentified. A tag that withholds its configuration
 * is authenticated, unless `isPasswordOptional` and there is no password.
 */
export async function openTag(
  connection,
  {password, onProgress, isPasswordOptional = false},
) {
  const {uid} = connection;
  const channel = createChannel(connection, onProgress);
  const version = await channel.getVersion();
  const chip = version && findChip(version);
  const memory = createMemory(channel, chip, page =>
    createRefusalError(uid, chip, page),
  );
  const tag = {uid, chip, channel, memory, password};
  if (!chip || (await readConfig(tag))) {
    return tag;
  }
  if (isPasswordOptional && !password) {
    // Another app may have set AUTH0 beyond the end of the message.
    memory.disableBlockReads();
    return {...tag, isConfigWithheld: true};
  }
  await authenticate(tag);
  return tag;
}
