import {
  formatDate,
  formatDateTime,
  formatRelativeDate,
} from '../../src/utils/dates';

/** Returns the ISO form of a time in the local time zone. */
const getIsoDate = localTime => new Date(localTime).toISOString();

test('formatDate has no leading zeros', () => {
  expect(formatDate(getIsoDate('2027-03-05T09:07'))).toBe('2027年3月5日');
});

test('formatDateTime uses the local 24-hour time', () => {
  expect(formatDateTime(getIsoDate('2027-03-05T21:07'))).toBe(
    '2027年3月5日 21:07',
  );
});

describe('formatRelativeDate', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ['2027-03-05T00:00', '2027-03-05T23:59', '今天 00:00'],
    ['2027-03-04T23:59', '2027-03-05T00:01', '昨天'],
    ['2027-03-03T23:59', '2027-03-05T00:01', '3月3日'],
    ['2026-12-31T12:00', '2027-01-01T12:00', '昨天'],
    ['2026-12-30T12:00', '2027-01-01T12:00', '2026年12月30日'],
  ])('shows %s at %s as %s', (localTime, now, expectedText) => {
    jest.useFakeTimers({now: new Date(now)});

    expect(formatRelativeDate(getIsoDate(localTime))).toBe(expectedText);
  });
});
