import {describeFailure} from '../../src/constants/nfcFailures';
import {listNextSteps} from '../../src/constants/toolNextSteps';

const WRITABLE_TAG = {writable: true, usedBytes: 19, isPasswordSupported: true};

function createFailedState(job, error, outcome) {
  return {job, request: {}, uid: '04', isTagChanged: false, error, ...outcome};
}

function createRefusal(operation, reason, tagFields) {
  const tagState = {...WRITABLE_TAG, ...tagFields};
  const error = {code: 'incompatible', reason, tagState};
  return createFailedState({operation, isSingleTag: true}, error);
}

describe('describeFailure', () => {
  test.each([
    'unformatted',
    'notNdef',
    'protected',
    'blank',
    'lockUnsupported',
    'lockBitsFrozen',
    'passwordUnsupported',
    'tagLocked',
    'protectionIneffective',
    'readProtectionIneffective',
  ])('has its own advice for reason=%s', reason => {
    const getAdvice = name =>
      describeFailure(createRefusal('setPwd', name)).advice;

    expect(getAdvice(reason)).not.toBe(getAdvice(undefined));
  });

  test('has its own title for the factory password', () => {
    const state = createFailedState(
      {operation: 'setPwd'},
      {code: 'factoryPassword'},
    );

    expect(describeFailure(state).title).toBe('不能使用出厂密码');
  });

  test('says that a write stays when only its password was undone', () => {
    const state = createFailedState(
      {operation: 'write'},
      {code: 'incompatible', reason: 'protectionIneffective', isRestored: true},
      {isTagChanged: true},
    );

    expect(describeFailure(state).advice).toMatch(
      /^内容已写入，但新密码没有设上/,
    );
  });

  test('does not describe an unfinished erase as a write while it is being undone', () => {
    const state = createFailedState(
      {operation: 'write', isUndo: true},
      {code: 'uidMismatch'},
      {change: {uid: '04', isComplete: false}},
    );

    expect(describeFailure(state).advice).toMatch(/\n原来的内容还没有恢复/);
  });

  test('does not advise erasing a damaged tag that is read-only', () => {
    const error = {code: 'malformed', tagState: {writable: false}};
    const state = createFailedState({operation: 'lock'}, error);

    expect(describeFailure(state).advice).toMatch(/无法修复/);
  });
});

describe('listNextSteps', () => {
  const listLabels = (state, platform = 'android') =>
    listNextSteps(state, platform).map(({label}) => label);

  test.each([
    ['lock', 'lockBitsFrozen', {}, ['改用密码保护']],
    ['lock', 'lockBitsFrozen', {isPasswordSupported: false}, []],
    ['lock', 'blank', {writable: false}, []],
    ['lock', 'notNdef', {}, []],
    ['setPwd', 'passwordUnsupported', {}, ['换个标签重试', '改用锁定']],
    ['setPwd', 'passwordUnsupported', {usedBytes: 0}, ['换个标签重试']],
    ['setPwd', 'tagLocked', {locked: true}, ['换个标签重试']],
    ['removePwd', 'passwordUnsupported', {}, []],
  ])(
    'after %s with reason=%s on %j is %j',
    (operation, reason, tagFields, expected) => {
      expect(listLabels(createRefusal(operation, reason, tagFields))).toEqual(
        expected,
      );
    },
  );

  test.each([
    ['android', ['去写入内容']],
    ['ios', []],
  ])('for an unformatted tag on %s is %j', (platform, expected) => {
    expect(listLabels(createRefusal('lock', 'unformatted'), platform)).toEqual(
      expected,
    );
  });

  test('offers nothing while an earlier change is unfinished', () => {
    const change = {uid: '04', isComplete: false};

    expect(
      listLabels({...createRefusal('setPwd', 'tagLocked'), change}),
    ).toEqual([]);
  });
});
