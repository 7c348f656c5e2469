import {VERBATIM, createTextField} from './fields';
import {repairEmailAddress} from './repair';

const MAX_EMAIL_LENGTH = 254;
const LOCAL_PART = /^[^\s@<>:;,、]+$/;
const DOMAIN_LABEL = /^[\w\u00a1-\u2fff\u3040-\ufeff-]+$/;

function isEmailAddress(address) {
  const [localPart, domain = '', ...extraParts] = address.split('@');
  const labels = domain.split('.');
  return (
    extraParts.length === 0 &&
    LOCAL_PART.test(localPart) &&
    labels.length > 1 &&
    labels.every(label => DOMAIN_LABEL.test(label))
  );
}

/** Corrects common typos: `#` for `@`, a comma for a dot, a doubled or stray mark. */
function correctAddress(address) {
  const [localPart, ...domainParts] = address
    .replace(/^[^@]*:|\s/g, '')
    .split(address.includes('@') ? /@+/ : '#');
  const labels = domainParts
    .join('@')
    .split(/[.,、]/)
    .filter(Boolean);
  return `${localPart}@${labels.join('.')}`;
}

export function validateEmailAddress(address) {
  if (isEmailAddress(address)) {
    return undefined;
  }
  const correction = correctAddress(address);
  if (isEmailAddress(correction)) {
    return `请输入一个完整的邮箱地址。是不是 ${correction}？`;
  }
  if (!address.includes('@')) {
    return '邮箱地址需要包含 @';
  }
  return isEmailAddress(`${correction}.com`)
    ? '请输入一个完整的邮箱地址，@ 后面应类似 qq.com 或 example.cn'
    : '请输入一个完整的邮箱地址，如 name@example.com';
}

export function createEmailField(properties) {
  return createTextField({
    ...VERBATIM,
    placeholder: '如 name@example.com',
    keyboardType: 'email-address',
    maxLength: MAX_EMAIL_LENGTH,
    repair: repairEmailAddress,
    sampleValues: ['1', '100', 'example.com', 'name@example.com'],
    validateFormat: validateEmailAddress,
    ...properties,
  });
}
