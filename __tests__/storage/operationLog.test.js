import {openTestStorage} from '../support/storage';

test('lists the newest entry first', async () => {
  const {operationLog} = await openTestStorage();
  await operationLog.add({op: 'read', result: 'ok'});
  await operationLog.add({
    op: 'write',
    result: 'lost',
    errorCode: 'verifyFailed',
    uid: '0A',
  });

  expect(await operationLog.list()).toEqual([
    {
      id: 2,
      op: 'write',
      result: 'lost',
      errorCode: 'verifyFailed',
      uid: '0A',
      tagName: null,
      at: expect.any(String),
    },
    {
      id: 1,
      op: 'read',
      result: 'ok',
      errorCode: null,
      uid: null,
      tagName: null,
      at: expect.any(String),
    },
  ]);
});

test('keeps only the last 50 entries', async () => {
  const {operationLog} = await openTestStorage();
  const expectedOps = Array(50).fill('read');

  await Promise.all(
    ['lock', ...expectedOps].map(op => operationLog.add({op, result: 'ok'})),
  );

  expect((await operationLog.list()).map(({op}) => op)).toEqual(expectedOps);
});
