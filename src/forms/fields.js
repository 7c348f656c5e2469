import {hasReplacementCharacter} from '../ndef/charset';
import {containsPlaceholder, replacePlaceholder} from '../ndef/placeholder';
import {countCharacters} from '../utils/text';
import {repairIdentifier, trimText} from './repair';

/**
 * One input of a form. docs/forms.md lists the optional properties.
 *
 * @typedef {object} Field
 * @property {string} name The key of its value.
 * @property {string} label
 * @property {'text' | 'multiline' | 'link' | 'secret' | 'choice' | 'switch'} type
 * @property {string | boolean} defaultValue
 */

const OPTIONAL_SUFFIX = '（选填）';

/** Properties of a field whose text the keyboard must not correct or capitalise. */
export const VERBATIM = {autoCapitalize: 'none', isVerbatim: true};

/**
 * Returns a text field that checks presence, then `maxLength` in characters,
 * then `validateFormat(value, values)`. Other `properties` are copied to it.
 *
 * A value with a placeholder goes to `validateTemplate`. By default it is valid
 * if it is valid as written, or with one of `sampleValues` filled in.
 *
 * @returns {Field}
 */
export function createTextField({
  label,
  isOptional = false,
  maxLength = Infinity,
  repair = text => text,
  validateFormat = () => undefined,
  sampleValues = [],
  validateTemplate,
  ...properties
}) {
  function validateWithSamples(template, values) {
    const isSampleValid = sample =>
      !validateFormat(repair(replacePlaceholder(template, sample)), values);
    return sampleValues.some(isSampleValid)
      ? undefined
      : validateFormat(template, values);
  }

  function validate(value, values, {isLiteral = false} = {}) {
    if (value === '') {
      return isOptional ? undefined : `请输入${label}`;
    }
    if (!isOptional && trimText(value) === '') {
      return `请输入${label}，不能只有空格或换行`;
    }
    const length = countCharacters(value);
    if (length > maxLength) {
      return `${label}最多 ${maxLength} 个字符，目前 ${length} 个`;
    }
    if (hasReplacementCharacter(value)) {
      return '含有乱码 \ufffd，请改成正确的文字';
    }
    return !isLiteral && containsPlaceholder(value)
      ? (validateTemplate ?? validateWithSamples)(value, values)
      : validateFormat(value, values);
  }

  return {
    type: 'text',
    label: isOptional ? label + OPTIONAL_SUFFIX : label,
    defaultValue: '',
    isOptional,
    repair,
    validate,
    ...properties,
  };
}

/**
 * Returns a field that takes one of `optionValues`. An option's label, as a
 * spreadsheet cell has it, is repaired to its value. `labels` may also name
 * values that only other writers' records have.
 *
 * @returns {Field}
 */
export function createChoiceField({optionValues, labels, ...properties}) {
  const createOption = value => ({
    value,
    label: Object.hasOwn(labels, value) ? labels[value] : value,
  });
  const options = optionValues.map(createOption);

  function repair(text) {
    const key = repairIdentifier(text).toLowerCase();
    const option = options.find(({value, label}) =>
      [value, label.toLowerCase()].includes(key),
    );
    return option?.value ?? text;
  }

  function validate(value) {
    return optionValues.includes(value)
      ? undefined
      : `${properties.label}只能是${options.map(({label}) => `“${label}”`).join('')}之一`;
  }

  return {
    type: 'choice',
    options,
    createOption,
    repair,
    validate,
    ...properties,
  };
}

/** Returns the label of a field without the mark of an optional one. */
export function getFieldLabel({label}) {
  return label.replace(OPTIONAL_SUFFIX, '');
}

export function isTextField({type}) {
  return type !== 'choice' && type !== 'switch';
}

export function isFieldVisible(field, values) {
  return field.isVisible?.(values) ?? true;
}

export function getRepairedValue(field, values) {
  const value = values[field.name] ?? field.defaultValue;
  return field.repair ? field.repair(value) : value;
}

/** Returns the initial values of a form: its defaults, overlaid with `data`. */
export function getFormValues(fields, data) {
  const defaults = fields.map(field => [field.name, field.defaultValue]);
  return {...Object.fromEntries(defaults), ...data};
}

/**
 * Repairs the field's value, then returns an error message or undefined. With
 * `options.isLiteral`, `{n}` is ordinary text and not a placeholder.
 */
export function validateField(field, values, options) {
  return isFieldVisible(field, values)
    ? field.validate?.(getRepairedValue(field, values), values, options)
    : undefined;
}

/** Returns `{field, message}` for the first invalid one of `fields`, or null. */
export function findFieldError(fields, values, options) {
  for (const field of fields) {
    const message = validateField(field, values, options);
    if (message) {
      return {field, message};
    }
  }
  return null;
}

/**
 * Returns `values` with `replacement` at each placeholder in one of `fields`.
 * The result still needs repair and validation.
 */
export function fillFieldValues(fields, values, replacement) {
  const filledEntries = fields
    .filter(({name}) => containsPlaceholder(values[name]))
    .map(({name, fillTemplate = replacePlaceholder}) => [
      name,
      fillTemplate(values[name], replacement),
    ]);
  return {...values, ...Object.fromEntries(filledEntries)};
}
