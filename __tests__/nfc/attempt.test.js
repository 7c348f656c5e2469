import {
  IDLE_ATTEMPT,
  getUndoMessage,
  reduceAttempt,
  requiresMembership,
} from '../../src/nfc/attempt';
import {
  createEraseJob,
  createLockJob,
  createReadJob,
  createSetPasswordJob,
} from '../../src/nfc/jobs';
import {getRetries} from '../../src/nfc/retries';
import {createTagState} from '../../src/nfc/tagState';
import {createError} from '../../src/utils/errors';
import {
  EMPTY_MESSAGE,
  NEW_PASSWORD,
  OLD_PASSWORD,
  UID,
  createMessage,
} from '../support/nfcPhone';

const OTHER_UID = '04FFFFFFFFFFFF';
const OLD_MESSAGE = createMessage(40);
const createState = messageBytes =>
  createTagState({uid: UID, messageBytes, availableByteCount: 144});

const start = (job, request) => ({type: 'start', job, request});
const settle = outcome => ({
  type: 'settle',
  outcome: {uid: UID, isTagChanged: false, ...outcome},
});
const fail = (code, outcome) =>
  settle({error: createError(code, 'injected'), ...outcome});
const retry =
  (index = 0) =>
  state => ({type: 'retry', request: getRetries(state)[index].request});

const CHANGED = {isTagChanged: true, previousState: createState(OLD_MESSAGE)};
const RESULT = {result: {tagState: createState(EMPTY_MESSAGE)}};
const ERASE = start(createEraseJob());
const LOCK = start(createLockJob());
const SET_PASSWORD = start(createSetPasswordJob(NEW_PASSWORD, 'wholeTag'));
const SUCCEED = settle({...CHANGED, ...RESULT});
const INTERRUPT = fail('lost', CHANGED);
const CANCEL = fail('cancelled', {uid: undefined});
const WRONG_TAG = fail('uidMismatch', {uid: OTHER_UID});
const ASK_PASSWORD = fail('passwordRequired');
const SUBMIT_PASSWORD = {type: 'submitPassword', password: OLD_PASSWORD};
const UNDO = {type: 'undo'};
const DISMISS = {type: 'dismiss'};

/** An action may be a function of the state before it. */
function reduceActions(actions) {
  return actions.reduce(
    (state, action) =>
      reduceAttempt(
        state,
        typeof action === 'function' ? action(state) : action,
      ),
    IDLE_ATTEMPT,
  );
}

test.each([
  ['a start', 'running', [ERASE]],
  ['a result', 'done', [ERASE, SUCCEED]],
  ['an error', 'failed', [ERASE, fail('readOnly')]],
  ['a cancel', 'idle', [ERASE, CANCEL]],
  ['a timeout', 'idle', [ERASE, fail('timeout')]],
  ['passwordRequired', 'passwordPrompt', [ERASE, ASK_PASSWORD]],
  ['authFailed', 'passwordPrompt', [ERASE, fail('authFailed')]],
  ['a dismissed prompt', 'idle', [ERASE, ASK_PASSWORD, DISMISS]],
  ['a dismissed result', 'idle', [ERASE, SUCCEED, DISMISS]],
  ['a dismissed interruption', 'idle', [ERASE, INTERRUPT, DISMISS]],
  ['a cancelled retry', 'idle', [ERASE, fail('lost'), retry(), CANCEL]],
  [
    'a cancelled retry of a change',
    'failed',
    [ERASE, INTERRUPT, retry(), CANCEL],
  ],
  ['an interrupted undo', 'failed', [ERASE, SUCCEED, UNDO, INTERRUPT]],
])('%s leads to the phase %s', (_, expectedPhase, actions) => {
  expect(reduceActions(actions).phase).toBe(expectedPhase);
});

test.each([
  ['a removal before any write', undefined, [ERASE, fail('lost')]],
  ['an interrupted erase', UID, [ERASE, INTERRUPT]],
  ['a failed read-back', UID, [ERASE, fail('verifyFailed', CHANGED)]],
  [
    'an unexpected error after a write',
    UID,
    [ERASE, fail('unexpected', CHANGED)],
  ],
  ['a wrong tag', UID, [ERASE, INTERRUPT, retry(), WRONG_TAG]],
  ['a lock that changed nothing', UID, [LOCK, fail('lost')]],
  [
    'a lock that found no tag',
    undefined,
    [LOCK, fail('readerFailed', {uid: undefined})],
  ],
  ['a typed password', UID, [ERASE, ASK_PASSWORD, SUBMIT_PASSWORD, WRONG_TAG]],
  [
    'a job for one tag',
    UID,
    [start(createEraseJob({expectedUid: UID})), WRONG_TAG],
  ],
])('the retry after %s has expectedUid=%s', (_, expectedUid, actions) => {
  expect(reduceActions([...actions, retry()]).request.expectedUid).toBe(
    expectedUid,
  );
});

test.each([
  ['a read-only tag', ['otherTag'], [ERASE, fail('readOnly')]],
  [
    'a tag that refused its first WRITE',
    ['otherTag'],
    [ERASE, fail('readOnly', CHANGED)],
  ],
  ['a tag that cannot be locked', [], [LOCK, fail('incompatible')]],
  [
    'a refusal by the expected tag',
    [],
    [start(createEraseJob({expectedUid: UID})), fail('readOnly')],
  ],
  [
    'an interrupted tag without a UID',
    [],
    [ERASE, fail('lost', {...CHANGED, uid: null})],
  ],
  ['a lost lock of a tag without a UID', [], [LOCK, fail('lost', {uid: null})]],
  [
    'unexpected content',
    ['otherTag', 'overwrite'],
    [ERASE, fail('contentChanged')],
  ],
  ['an interrupted first password', ['sameTag'], [SET_PASSWORD, INTERRUPT]],
  [
    'an interrupted password change',
    ['newPassword', 'oldPassword'],
    [SET_PASSWORD, ASK_PASSWORD, SUBMIT_PASSWORD, INTERRUPT],
  ],
])('%s gives the retries %j', (_, expectedTypes, actions) => {
  const retries = getRetries(reduceActions(actions));
  expect(retries.map(({type}) => type)).toEqual(expectedTypes);
});

test.each([
  ['a result', [ERASE, SUCCEED]],
  ['an interruption', [ERASE, INTERRUPT]],
  ['a wrong tag after an interruption', [ERASE, INTERRUPT, retry(), WRONG_TAG]],
  [
    'a retry that found the tag empty',
    [
      ERASE,
      INTERRUPT,
      retry(),
      settle({...RESULT, previousState: createState(EMPTY_MESSAGE)}),
    ],
  ],
  ['a cancelled undo', [ERASE, SUCCEED, UNDO, CANCEL]],
  ['an undo on a wrong tag', [ERASE, SUCCEED, UNDO, WRONG_TAG, DISMISS]],
  ['an undo with NFC off', [ERASE, SUCCEED, UNDO, fail('disabled'), DISMISS]],
  [
    'a dismissed prompt of an undo',
    [ERASE, SUCCEED, UNDO, ASK_PASSWORD, DISMISS],
  ],
])('the old message can be restored after %s', (_, actions) => {
  expect(getUndoMessage(reduceActions(actions))).toEqual(OLD_MESSAGE);
});

test.each([
  ['a blank tag', {previousState: createState(EMPTY_MESSAGE)}],
  ['a tag without a UID', {uid: null}],
  [
    'a message beyond the write limit',
    {previousState: createState(createMessage(200))},
  ],
  ['an unchanged tag', {isTagChanged: false}],
])('nothing can be restored for %s', (_, outcome) => {
  const state = reduceActions([
    ERASE,
    settle({...CHANGED, ...RESULT, ...outcome}),
  ]);
  expect(getUndoMessage(state)).toBeNull();
});

test('an undo goes to the same UID with the password just proven', () => {
  const state = reduceActions([
    ERASE,
    ASK_PASSWORD,
    SUBMIT_PASSWORD,
    SUCCEED,
    UNDO,
  ]);
  expect(state.request).toEqual({password: OLD_PASSWORD, expectedUid: UID});
});

test('another tag gets no password', () => {
  const actions = [
    ERASE,
    ASK_PASSWORD,
    SUBMIT_PASSWORD,
    fail('capacity'),
    retry(),
  ];
  expect(reduceActions(actions).request).toEqual({skippedUid: UID});
});

test.each([
  ['a scan', false, [start(createReadJob())]],
  ['a new change', true, [ERASE]],
  ['a retry on another tag', true, [ERASE, fail('readOnly'), retry()]],
  ['a retry of an unchanged tag', true, [ERASE, fail('lost'), retry()]],
  ['a submitted password', true, [ERASE, ASK_PASSWORD, SUBMIT_PASSWORD]],
  ['finishing a change', false, [ERASE, INTERRUPT, retry()]],
  ['an undo', false, [ERASE, SUCCEED, UNDO]],
])('%s has requiresMembership=%s', (_, isExpected, actions) => {
  expect(requiresMembership(reduceActions(actions))).toBe(isExpected);
});

test('the fields of an error cannot be changed', () => {
  const error = createError('lost', 'injected');
  expect(Reflect.set(error, 'code', 'timeout')).toBe(false);
});
