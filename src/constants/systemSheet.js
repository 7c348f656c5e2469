// The texts of iOS's system NFC sheet.

import {describeFailure} from './nfcFailures';
import {describeStep, describeSuccess} from './nfcOperations';

export function getSheetMessage(job, step) {
  const {title, description} = describeStep(job, step);
  return `${title}\n${description}`;
}

/** Returns what the sheet shows as it closes on the settled AttemptState. */
export function describeSheetResult(state) {
  if (state.result) {
    return {message: describeSuccess(state).title, isFailure: false};
  }
  if (state.error) {
    const {title, detail} = describeFailure(state);
    return {message: detail ? `${title}：${detail}` : title, isFailure: true};
  }
  return undefined;
}
