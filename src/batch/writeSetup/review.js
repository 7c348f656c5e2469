import {RECORD_FORM_TILES} from '../../constants/recordForms';
import {TAG_TYPE_LABELS} from '../../constants/tagLabels';
import {normalizeUrl} from '../../ndef/uriSyntax';
import {NTAG_CAPACITIES, findSmallestChip} from '../../nfc';
import {isContentUniform} from './templates';

/**
 * A PreviewItem among the others. `problem` is the first of its `problems` that
 * the user has not accepted. An item with one, or with `isSkipped`, is not written.
 *
 * @typedef {import('./items').PreviewItem & {isSkipped?: boolean, problem?: import('./items').RowProblem}} ReviewedItem
 */

function getContentKey(records) {
  return records
    .flatMap(({kind, data, rawTnf, rawType, rawPayload}) =>
      kind === 'url' ? normalizeUrl(data.url) : [rawTnf, rawType, rawPayload],
    )
    .join('\n');
}

function createRepeatProblem(firstRowNumber, {templates}) {
  const label =
    templates.length === 1
      ? RECORD_FORM_TILES[templates[0].formKind].label
      : '内容';
  const subject = label.replace(/^\w.*/, ' $& ');
  return {
    code: 'repeated',
    message: `和第 ${firstRowNumber} 行的${subject}相同`,
  };
}

/**
 * Marks each item whose content repeats that of an earlier one to be written.
 *
 * @param {import('./items').PreviewItem[]} items Each may have `isSkipped`.
 * @param {import('./templates').Mapping} mapping
 * @param {string[]} [acceptedCodes] The problems that do not exclude an item.
 * @returns {ReviewedItem[]}
 */
export function reviewItems(items, mapping, acceptedCodes = []) {
  const isRepeatExpected = isContentUniform(mapping);
  const firstRowNumbers = new Map();
  const findProblem = problems =>
    problems.find(({code}) => !acceptedCodes.includes(code));

  function listProblems({row, records, problems, isSkipped}) {
    if (isSkipped) {
      return [];
    }
    if (isRepeatExpected || findProblem(problems)) {
      return problems;
    }
    const contentKey = getContentKey(records);
    if (firstRowNumbers.has(contentKey)) {
      const firstRowNumber = firstRowNumbers.get(contentKey);
      return [...problems, createRepeatProblem(firstRowNumber, mapping)];
    }
    firstRowNumbers.set(contentKey, row.rowNumber);
    return problems;
  }

  return items.map(item => {
    const problems = listProblems(item);
    return {...item, problems, problem: findProblem(problems)};
  });
}

export function listWritableItems(items) {
  return items.filter(({problem, isSkipped}) => !problem && !isSkipped);
}

export function listProblemItems(items) {
  return items.filter(({problem}) => problem);
}

function describeFit(items, subject) {
  const byteCounts = items.map(({byteCount}) => byteCount);
  const largestByteCount = Math.max(...byteCounts);
  const chip = findSmallestChip(largestByteCount);
  if (!chip) {
    return `${subject}里，最大的需要 ${largestByteCount} 字节，要用比 NTAG216 更大的标签。`;
  }
  const fitText = `${subject}${items.length > 1 ? '都' : ''}能写进 ${TAG_TYPE_LABELS[chip.tagType]}`;
  const [{tagType, availableByteCount}] = NTAG_CAPACITIES;
  const largeCount = byteCounts.filter(
    count => count > availableByteCount,
  ).length;
  if (largeCount === 0) {
    return `${fitText}。`;
  }
  const scope = largeCount < items.length ? `其中 ${largeCount} 个` : '';
  return `${fitText}，${TAG_TYPE_LABELS[tagType]} 装不下${scope}。`;
}

/** Returns `{tone, text}`: how many of the ReviewedItems are written, and on which chip. */
export function summarizeItems(items) {
  const writableItems = listWritableItems(items);
  const problemCount = listProblemItems(items).length;
  const skippedCount = items.length - writableItems.length - problemCount;
  if (writableItems.length === 0) {
    return {
      tone: 'error',
      text: '没有可以写入的行。请点一行来修改，或检查每个标签写什么。',
    };
  }
  const isPartial = writableItems.length < items.length;
  const subject = `${isPartial ? '其余 ' : ''}${writableItems.length} 个`;
  const fitsEveryChip = writableItems.every(
    ({byteCount}) => byteCount <= NTAG_CAPACITIES[0].availableByteCount,
  );
  return {
    tone: problemCount === 0 && fitsEveryChip ? 'success' : 'warning',
    text: [
      problemCount > 0 ? `${problemCount} 行有问题，会先跳过。` : '',
      skippedCount > 0 ? `已跳过 ${skippedCount} 行。` : '',
      describeFit(writableItems, subject),
    ].join(''),
  };
}
