import {getFinding} from '../../src/constants/remedies';
import {getInspectionResult} from '../../src/nfc/inspection';
import {createTag, createTextRecord} from '../support/storage';

const PROTECTED = {passwordScope: 'writesOnly'};
const LOCKED = {writable: false, locked: true};
const REWRITTEN = {records: [createTextRecord('被改过')]};

const listActions = finding => finding.remedies.map(({action}) => action);

test.each([
  ['rewritten', {}, REWRITTEN, null, ['restore', 'accept']],
  [
    'rewritten and locked',
    {},
    {...REWRITTEN, ...LOCKED},
    null,
    ['replace', 'accept'],
  ],
  ['without its password', PROTECTED, {}, null, ['protect', 'accept']],
  [
    'locked without its password',
    PROTECTED,
    LOCKED,
    null,
    ['accept', 'replace'],
  ],
  ['without its lock', LOCKED, {}, null, ['lock', 'accept']],
  [
    'readable without its password',
    {passwordScope: 'wholeTag'},
    PROTECTED,
    null,
    ['protect', 'accept'],
  ],
  ['protected by someone else', {}, PROTECTED, null, ['accept', 'replace']],
  ['locked by someone else', {}, LOCKED, null, ['accept', 'replace']],
  ['damaged', {}, {}, 'damaged', ['restore', 'replace']],
  ['damaged and locked', {}, LOCKED, 'damaged', ['replace', 'rescan']],
  [
    'damaged, without a UID',
    {uid: null},
    {uid: null},
    'damaged',
    ['replace', 'rescan'],
  ],
  ['read-protected', {}, {}, 'protected', ['rescan', 'replace']],
  ['intact', PROTECTED, PROTECTED, null, ['close']],
])(
  'a tag that is %s gets its remedies',
  (_, savedFields, tagFields, problem, expectedActions) => {
    const savedTag = createTag(savedFields);
    const scan = {snapshot: createTag(tagFields), problem};

    const finding = getFinding(
      savedTag,
      getInspectionResult(scan, savedTag),
      scan,
    );

    expect(listActions(finding)).toEqual(expectedActions);
  },
);

test.each([
  ['changed', ['rescan']],
  ['unprotected', ['rescan']],
  ['restricted', ['rescan']],
  ['unfinished', ['rescan', 'replace']],
  ['unreadable', ['rescan', 'replace']],
  ['missing', ['replace', 'rescan']],
])(
  'the stored result %s changes the tag only after a scan',
  (result, expectedActions) => {
    expect(listActions(getFinding(createTag(), result))).toEqual(
      expectedActions,
    );
  },
);
