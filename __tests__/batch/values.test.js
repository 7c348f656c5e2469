import {
  MAX_BATCH_SIZE,
  createCounterValues,
  parseValueList,
} from '../../src/batch';

test.each([
  ['9', ['9', '10']],
  ['009', ['009', '010']],
  [' ０１ ', ['01', '02']],
  ['90071992547409930', ['90071992547409930', '90071992547409931']],
])('counts from %j', (start, expectedValues) => {
  expect(createCounterValues({start, count: 2})).toEqual(expectedValues);
});

test.each([
  ['', 1],
  ['A1', 1],
  ['-1', 1],
  ['1', 0],
  ['1', 1.5],
  ['1', MAX_BATCH_SIZE + 1],
])('rejects start %j with count %d', (start, count) => {
  expect(() => createCounterValues({start, count})).toThrow(
    expect.objectContaining({code: 'invalidCounter'}),
  );
});

test('reads one value a line from pasted text', () => {
  expect(parseValueList('\ufeff靠窗 1\r\n\r\n　包间\t\r吧台\n')).toEqual({
    values: ['靠窗 1', '包间', '吧台'],
    duplicateValue: null,
  });
});

test('reports the first repeated value and keeps every line', () => {
  expect(parseValueList('a\nb\n b\na')).toEqual({
    values: ['a', 'b', 'b', 'a'],
    duplicateValue: 'b',
  });
});
