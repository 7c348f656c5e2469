import {
  editRecord,
  fillFormValues,
  getEditValues,
  hasPlaceholder,
  validateEditValues,
} from '../forms';
import {encodeMessage, getStoredSize} from '../ndef';

function isTemplate(record) {
  return hasPlaceholder([record]);
}

function getFilledValues(record, value) {
  return fillFormValues(record.kind, getEditValues(record), value);
}

/** Returns `records` with `value` at each placeholder. */
export function fillRecords(records, value) {
  return records.map(record =>
    isTemplate(record)
      ? editRecord(record, getFilledValues(record, value)).record
      : record,
  );
}

/** Returns the bytes that the largest message of `plan` takes on a tag. */
export function getLargestStoredSize({records, values}) {
  const templates = records.filter(isTemplate);
  const fixedRecords = records.filter(record => !isTemplate(record));
  const filledSizes = values.map(
    value => encodeMessage(fillRecords(templates, value)).length,
  );
  return getStoredSize(
    encodeMessage(fixedRecords).length + Math.max(0, ...filledSizes),
  );
}

/**
 * Returns `{value, message}` for the first value of `plan` that gives a record
 * which the editor would refuse, or null. `message` is for the user.
 */
export function findInvalidValue({records, values}) {
  const templates = records.filter(isTemplate);
  for (const value of values) {
    const error = templates
      .map(record =>
        validateEditValues(record, getFilledValues(record, value), {
          isLiteral: true,
        }),
      )
      .find(Boolean);
    if (error) {
      return {value, message: error.message};
    }
  }
  return null;
}
