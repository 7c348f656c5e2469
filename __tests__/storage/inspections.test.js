import {createTag, openTestStorage} from '../support/storage';

const FIRST_TIME = '2026-01-03T00:00:00.000Z';
const SECOND_TIME = '2026-01-08T00:00:00.000Z';
const NO_INSPECTION = {inspectedAt: null, inspectionResult: null};

let savedTags;
let id;

beforeEach(async () => {
  ({savedTags} = await openTestStorage());
  jest.useFakeTimers({now: new Date(FIRST_TIME)});
  id = await savedTags.add(createTag());
  await savedTags.recordInspection([id], 'intact');
  jest.setSystemTime(new Date(SECOND_TIME));
});

afterEach(() => jest.useRealTimers());

test('a problem keeps the time when the tag was last intact', async () => {
  await savedTags.recordInspection([id], 'changed');

  expect(await savedTags.get(id)).toMatchObject({
    inspectedAt: SECOND_TIME,
    inspectionResult: 'changed',
    lastIntactAt: FIRST_TIME,
    updatedAt: FIRST_TIME,
  });
});

test('only a problem needs attention', async () => {
  const missingId = await savedTags.add(createTag());
  await savedTags.add(createTag());

  await savedTags.recordInspection([missingId], 'missing');

  expect((await savedTags.getSummary()).attentionCount).toBe(1);
  expect(await savedTags.listIds({needsAttention: true})).toEqual([missingId]);
});

test('replacing the entry clears its problem', async () => {
  await savedTags.recordInspection([id], 'missing');

  await savedTags.replace(id, createTag({uid: '02'}));

  expect(await savedTags.get(id)).toMatchObject(NO_INSPECTION);
});

test.each([
  ['intact', 'unfinished'],
  ['changed', 'changed'],
])(
  'an interrupted change of a tag found %s leaves the result %s',
  async (result, expectedResult) => {
    await savedTags.recordInspection([id], result);

    await savedTags.markUnfinished(createTag().uid);

    expect((await savedTags.get(id)).inspectionResult).toBe(expectedResult);
  },
);

test('an unknown result is a programming error', async () => {
  await expect(savedTags.recordInspection([id], 'ok')).rejects.toThrow(
    TypeError,
  );
});
