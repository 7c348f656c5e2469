import {createRecord} from '../../ndef';
import {WHOLE_LINK_TEMPLATE, createUrlField, validateUrl} from '../urlField';

const WECHAT_PACKAGE_NAME = 'com.tencent.mm';
const URL_SCHEME = /^weixin:\/\/dl\/business\/?\?(?:.*&)?(?:t|appid)=[^&]/;
const URL_LINK = /^https:\/\/(?:wxaurl|wxmpurl)\.cn\/[^/?#]/;
// What 复制链接 in a mini program's menu gives.
const IN_APP_LINK = /小程序:\/\/|^#?mp:\/\//;

// A batch supplies the whole link of WHOLE_LINK_TEMPLATE.
function isMiniProgramLink(url) {
  return (
    URL_SCHEME.test(url) || URL_LINK.test(url) || url === WHOLE_LINK_TEMPLATE
  );
}

/** Returns whether two consecutive records are what this form creates. */
export function isMiniProgramPair(linkRecord, appRecord) {
  return (
    linkRecord?.kind === 'url' &&
    isMiniProgramLink(linkRecord.data.url) &&
    appRecord?.data.packageName === WECHAT_PACKAGE_NAME
  );
}

function validateLink(url) {
  if (IN_APP_LINK.test(url)) {
    return '这种链接只能在微信里打开。请向小程序的开发者索取 NFC 专用链接';
  }
  if (!isMiniProgramLink(url)) {
    return '这不是完整的小程序链接，应类似 weixin://dl/business/?t=… 或 https://wxaurl.cn/…';
  }
  return validateUrl(url);
}

function getHint({url}) {
  return /wx(a|mp)url\.cn/.test(url)
    ? '这是网页跳转链接，可能过期或只打开微信。长期使用请申请 NFC 专用链接'
    : '请使用小程序开发者向微信申请的 NFC 专用链接';
}

export default {
  fields: [
    createUrlField({
      name: 'url',
      label: '小程序链接',
      placeholder: '如 weixin://dl/business/?t=…',
      validateFormat: validateLink,
      validateTemplate: url =>
        url === WHOLE_LINK_TEMPLATE ? undefined : validateLink(url),
      getHint,
    }),
  ],
  // Android passes only the first record to the app that the second one names.
  mustBeFirst: true,
  createRecords: ({url}) => [
    createRecord('url', {url}),
    createRecord('androidApp', {packageName: WECHAT_PACKAGE_NAME}),
  ],
};
