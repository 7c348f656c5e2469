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

const createStartAction = (job, request) => ({type: 'start', job, request});
const createSettleAction = outcome => ({
  type: 'settle',
  outcome: {uid: UID, isTagChanged: false, ...outcome},
});
const createFailureAction = (code, outcome) =>
  createSettleAction({error: createError(code, 'injected'), ...outcome});
const createRetryAction =
  (index = 0) =>
  state => ({type: 'retry', request: getRetries(state)[index].request});

const CHANGED = {isTagChanged: true, previousState: createState(OLD_MESSAGE)};
const RESULT = {result: {tagState: createState(EMPTY_MESSAGE)}};
const ERASE = createStartAction(createEraseJob());
const LOCK = createStartAction(createLockJob());
const SET_PASSWORD = createStartAction(
  createSetPasswordJob(NEW_PASSWORD, 'wholeTag'),
);
const SUCCEED = createSettleAction({...CHANGED, ...RESULT});
const INTERRUPT = createFailureAction('lost', CHANGED);
const CANCEL = createFailureAction('cancelled', {uid: undefined});
const WRONG_TAG = createFailureAction('uidMismatch', {uid: OTHER_UID});
const ASK_PASSWORD = createFailureAction('passwordRequired');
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
  ['an error', 'failed', [ERASE, createFailureAction('readOnly')]],
  ['a cancel', 'idle', [ERASE, CANCEL]],
  ['a timeout', 'idle', [ERASE, createFailureAction('timeout')]],
  ['passwordRequired', 'passwordPrompt', [ERASE, ASK_PASSWORD]],
  ['authFailed', 'passwordPrompt', [ERASE, createFailureAction('authFailed')]],
  ['a dismissed prompt', 'idle', [ERASE, ASK_PASSWORD, DISMISS]],
  ['a dismissed result', 'idle', [ERASE, SUCCEED, DISMISS]],
  ['a dismissed interruption', 'idle', [ERASE, INTERRUPT, DISMISS]],
  [
    'a cancelled retry',
    'idle',
    [ERASE, createFailureAction('lost'), createRetryAction(), CANCEL],
  ],
  [
    'a cancelled retry of a change',
    'failed',
    [ERASE, INTERRUPT, createRetryAction(), CANCEL],
  ],
  ['an interrupted undo', 'failed', [ERASE, SUCCEED, UNDO, INTERRUPT]],
])('%s leads to the phase %s', (_, expectedPhase, actions) => {
  expect(reduceActions(actions).phase).toBe(expectedPhase);
});

test.each([
  [
    'a removal before any write',
    undefined,
    [ERASE, createFailureAction('lost')],
  ],
  ['an interrupted erase', UID, [ERASE, INTERRUPT]],
  [
    'a failed read-back',
    UID,
    [ERASE, createFailureAction('verifyFailed', CHANGED)],
  ],
  [
    'an unexpected error after a write',
    UID,
    [ERASE, createFailureAction('unexpected', CHANGED)],
  ],
  ['a wrong tag', UID, [ERASE, INTERRUPT, createRetryAction(), WRONG_TAG]],
  ['a lock that changed nothing', UID, [LOCK, createFailureAction('lost')]],
  [
    'a lock that found no tag',
    undefined,
    [LOCK, createFailureAction('readerFailed', {uid: undefined})],
  ],
  ['a typed password', UID, [ERASE, ASK_PASSWORD, SUBMIT_PASSWORD, WRONG_TAG]],
  [
    'a job for one tag',
    UID,
    [createStartAction(createEraseJob({expectedUid: UID})), WRONG_TAG],
  ],
])('the retry after %s has expectedUid=%s', (_, expectedUid, actions) => {
  expect(
    reduceActions([...actions, createRetryAction()]).request.expectedUid,
  ).toBe(expectedUid);
});

test.each([
  ['a read-only tag', ['otherTag'], [ERASE, createFailureAction('readOnly')]],
  [
    'a tag that refused its first WRITE',
    ['otherTag'],
    [ERASE, createFailureAction('readOnly', CHANGED)],
  ],
  [
    'a tag that cannot be locked',
    [],
    [LOCK, createFailureAction('incompatible')],
  ],
  [
    'a refusal by the expected tag',
    [],
    [
      createStartAction(createEraseJob({expectedUid: UID})),
      createFailureAction('readOnly'),
    ],
  ],
  [
    'an interrupted tag without a UID',
    [],
    [ERASE, createFailureAction('lost', {...CHANGED, uid: null})],
  ],
  [
    'a lost lock of a tag without a UID',
    [],
    [LOCK, createFailureAction('lost', {uid: null})],
  ],
  [
    'unexpected content',
    ['otherTag', 'overwrite'],
    [ERASE, createFailureAction('contentChanged')],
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
  [
    'a wrong tag after an interruption',
    [ERASE, INTERRUPT, createRetryAction(), WRONG_TAG],
  ],
  [
    'a retry that found the tag empty',
    [
      ERASE,
      INTERRUPT,
      createRetryAction(),
      createSettleAction({
        ...RESULT,
        previousState: createState(EMPTY_MESSAGE),
      }),
    ],
  ],
  ['a cancelled undo', [ERASE, SUCCEED, UNDO, CANCEL]],
  ['an undo on a wrong tag', [ERASE, SUCCEED, UNDO, WRONG_TAG, DISMISS]],
  [
    'an undo with NFC off',
    [ERASE, SUCCEED, UNDO, createFailureAction('disabled'), DISMISS],
  ],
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
    createSettleAction({...CHANGED, ...RESULT, ...outcome}),
  ]);
  expect(getUndoMessage(state)).toBeNull();
});

test('an undo goes to the same UID with the password that was just authenticated', () => {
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
    createFailureAction('capacity'),
    createRetryAction(),
  ];
  expect(reduceActions(actions).request).toEqual({skippedUid: UID});
});

test.each([
  ['a scan', false, [createStartAction(createReadJob())]],
  ['a new change', true, [ERASE]],
  [
    'a retry on another tag',
    true,
    [ERASE, createFailureAction('readOnly'), createRetryAction()],
  ],
  [
    'a retry of an unchanged tag',
    true,
    [ERASE, createFailureAction('lost'), createRetryAction()],
  ],
  ['a submitted password', true, [ERASE, ASK_PASSWORD, SUBMIT_PASSWORD]],
  ['finishing a change', false, [ERASE, INTERRUPT, createRetryAction()]],
  ['an undo', false, [ERASE, SUCCEED, UNDO]],
])('%s has requiresMembership=%s', (_, isExpected, actions) => {
  expect(requiresMembership(reduceActions(actions))).toBe(isExpected);
});

test('the fields of an error cannot be changed', () => {
  const error = createError('lost', 'injected');
  expect(Reflect.set(error, 'code', 'timeout')).toBe(false);
});
