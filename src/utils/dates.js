import dayjs from 'dayjs';

export function formatDate(isoDate) {
  return dayjs(isoDate).format('YYYY年M月D日');
}

export function formatDateTime(isoDate) {
  return dayjs(isoDate).format('YYYY年M月D日 HH:mm');
}

/** Returns the shortest form of the day of `isoDate` that is unambiguous today. */
export function formatRelativeDay(isoDate) {
  const date = dayjs(isoDate);
  const today = dayjs();
  if (date.isSame(today, 'day')) {
    return '今天';
  }
  if (date.isSame(today.subtract(1, 'day'), 'day')) {
    return '昨天';
  }
  return date.isSame(today, 'year') ? date.format('M月D日') : formatDate(date);
}

/** Returns the relative day of `isoDate`, with the time if that is today. */
export function formatRelativeDate(isoDate) {
  const date = dayjs(isoDate);
  return date.isSame(dayjs(), 'day')
    ? date.format('今天 HH:mm')
    : formatRelativeDay(isoDate);
}
