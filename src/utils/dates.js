import dayjs from 'dayjs';

export function formatDate(isoDate) {
  return dayjs(isoDate).format('YYYY年M月D日');
}

export function formatDateTime(isoDate) {
  return dayjs(isoDate).format('YYYY年M月D日 HH:mm');
}

/** Returns the shortest form of `isoDate` that is unambiguous today. */
export function formatRelativeDate(isoDate) {
  const date = dayjs(isoDate);
  const today = dayjs();
  if (date.isSame(today, 'day')) {
    return date.format('今天 HH:mm');
  }
  if (date.isSame(today.subtract(1, 'day'), 'day')) {
    return '昨天';
  }
  return date.isSame(today, 'year') ? date.format('M月D日') : formatDate(date);
}
