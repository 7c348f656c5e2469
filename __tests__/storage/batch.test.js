import {createTextRecord, openTestStorage} from '../support/storage';

const PLAN = {
  records: [createTextRecord('桌号 {n}')],
  values: ['1', '2', '3'],
  passwordScope: 'writesOnly',
  shouldSaveTags: false,
};

let batch;
let sqlite;

beforeEach(async () => {
  ({batch, sqlite} = await openTestStorage());
  await batch.start(PLAN);
  await batch.assignTag('0A', 0);
  await batch.assignTag('0B', 1);
  await batch.finishTag('0B');
});

test('resumes the plan and its progress after a restart', async () => {
  const reopenedStorage = await openTestStorage(sqlite);

  expect(await reopenedStorage.batch.get()).toEqual({
    plan: PLAN,
    finishedCount: 1,
    nextIndex: 2,
    tags: [
      {uid: '0A', valueIndex: 0, isFinished: false},
      {uid: '0B', valueIndex: 1, isFinished: true},
    ],
  });
});

test('does not store a password passed with the plan', async () => {
  await batch.start({...PLAN, password: '1234ABCD'});

  expect((await batch.get()).plan).toEqual(PLAN);
});

test('starts a new plan without the previous progress', async () => {
  await batch.start(PLAN);

  expect(await batch.get()).toMatchObject({nextIndex: 0, tags: []});
});

test('has no next index when every value is assigned', async () => {
  await batch.assignTag('0C', 2);

  expect((await batch.get()).nextIndex).toBeNull();
});

test('refuses to assign one value to two tags', async () => {
  await expect(batch.assignTag('0C', 0)).rejects.toThrow('UNIQUE');
});

test('makes the value of a released tag the next one', async () => {
  await batch.releaseTag('0A');

  expect((await batch.get()).nextIndex).toBe(0);
});

test('does not release a finished tag', async () => {
  await batch.releaseTag('0B');

  expect((await batch.get()).finishedCount).toBe(1);
});

test('has no batch after clear', async () => {
  await batch.clear();

  expect(await batch.get()).toBeNull();
});
