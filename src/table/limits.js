export const MAX_FILE_SIZE_MB = 5;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_SIZE_MB * 1024 * 1024;
/** Data rows: the header and titles do not count. */
export const MAX_ROW_COUNT = 1000;
export const MAX_COLUMN_COUNT = 100;
export const MAX_TITLE_ROW_COUNT = 10;
/** A reader stops here, before it knows which rows are titles and the header. */
export const MAX_SOURCE_ROW_COUNT = MAX_TITLE_ROW_COUNT + 1 + MAX_ROW_COUNT;
