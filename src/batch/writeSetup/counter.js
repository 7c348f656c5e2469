import {MAX_NAME_LENGTH} from '../../constants/savedTagLimits';
import {VERBATIM, createTextField, findFieldError} from '../../forms/fields';
import {repairIdentifier} from '../../forms/repair';
import {createStartNumberField} from '../../forms/startNumberField';
import {PLACEHOLDER} from '../../ndef/placeholder';
import {describeTableError, isLink, parsePastedTable} from '../../table';
import {countCharacters} from '../../utils/text';
import {MAX_BATCH_SIZE} from '../model';
import {createPreviewItem, isInvalid} from './items';
import {createCounterSource, listFilledCells} from './source';
import {createDetailsTemplate, getTemplateFields} from './templates';

const MAX_START_LENGTH = 20;

function validateFirstItem(start, templates) {
  const [row] = createCounterSource(start, 1).rows;
  const problem = createPreviewItem(row, {
    templates,
    details: createDetailsTemplate(),
    placeholderColumnIndex: 0,
  }).problems.find(isInvalid);
  return problem && `${problem.message}。如果不是连续的编号，请改用“粘贴列表”`;
}

function validateCount(text) {
  const count = Number(text);
  if (!/^\d+$/.test(text) || count < 1 || count > MAX_BATCH_SIZE) {
    return `数量需要是 1–${MAX_BATCH_SIZE} 的整数`;
  }
}

function validateList(text) {
  try {
    parsePastedTable(text);
  } catch (error) {
    return describeTableError(error);
  }
}

/** Returns the fields that say how many tags there are and, if `isNumbered`, what `{n}` is. */
export function createCounterFields(templates, isNumbered) {
  const isList = ({numbering}) => isNumbered && numbering === 'list';
  return [
    {
      name: 'numbering',
      label: `每个标签的 ${PLACEHOLDER} 换成`,
      type: 'choice',
      defaultValue: 'counter',
      options: [
        {value: 'counter', label: '自动编号'},
        {value: 'list', label: '粘贴列表'},
      ],
      isVisible: () => isNumbered,
    },
    createStartNumberField({
      name: 'start',
      defaultValue: '1',
      placeholder: '如 1 或 001',
      maxLength: MAX_START_LENGTH,
      isVisible: values => isNumbered && !isList(values),
      validateDigits: start => validateFirstItem(start, templates),
    }),
    createTextField({
      name: 'count',
      label: '标签数量',
      keyboardType: 'number-pad',
      repair: repairIdentifier,
      placeholder: `最多 ${MAX_BATCH_SIZE} 个`,
      isVisible: values => !isList(values),
      validateFormat: validateCount,
    }),
    createTextField({
      ...VERBATIM,
      name: 'list',
      label: '列表',
      type: 'multiline',
      placeholder: '每行一项，对应一个标签',
      isVisible: isList,
      validateFormat: validateList,
    }),
  ];
}

/** Returns `{table}` for a list, `{source}` for a counter, or `{}` while `values` are invalid. */
export function readCounterValues(templates, isNumbered, values) {
  if (findFieldError(createCounterFields(templates, isNumbered), values)) {
    return {};
  }
  if (isNumbered && values.numbering === 'list') {
    return {table: parsePastedTable(values.list)};
  }
  const start = isNumbered ? repairIdentifier(values.start) : '1';
  const count = Number(repairIdentifier(values.count));
  return {source: createCounterSource(start, count)};
}

function isWholeLinkValue(text, templates) {
  return templates.some(template =>
    getTemplateFields(template).some(
      ({name, fillTemplate}) =>
        fillTemplate?.(template.values[name], text) === text,
    ),
  );
}

/** Returns the column of a list that fills `{n}`: its links if those fit, else its first other column. */
export function suggestPlaceholderColumnIndex(source, templates) {
  const texts = source.columns.map(
    ({index}) => listFilledCells(source, index, 1)[0]?.text.trim() ?? '',
  );
  const linkIndex = texts.findIndex(
    text => isLink(text) && isWholeLinkValue(text, templates),
  );
  const otherIndex = texts.findIndex(text => !isLink(text));
  return linkIndex >= 0 ? linkIndex : Math.max(otherIndex, 0);
}

/** Names each tag after its `{n}`, unless a value is a link or too long for a name. */
export function suggestCounterDetails({rows}, columnIndex) {
  const areNames = rows
    .map(({cells}) => cells[columnIndex].text.trim())
    .every(
      text =>
        countCharacters(text) <= MAX_NAME_LENGTH &&
        !isLink(text) &&
        !text.includes('\n'),
    );
  return createDetailsTemplate({values: {name: areNames ? PLACEHOLDER : ''}});
}
