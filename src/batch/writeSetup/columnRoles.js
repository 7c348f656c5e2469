import {isMiniProgramLike} from '../../forms/urlField';
import {
  getLabelText,
  isEmailAddress,
  isLink,
  isMajority,
  isPhoneNumber,
} from '../../table';
import {listFilledCells} from './source';

const SAMPLE_COUNT = 50;

// By a header in lower case, without spaces. The first match applies.
const HEADER_ROLES = [
  [
    'password',
    /[密秘][码钥]|口令|pass(?:word|phrase)|^(?:wi-?fi|wlan|network)?_?(?:pwd?|psk|key|pass(?:wd|code)?)$/,
  ],
  ['auth', /加密|安全性|安全类型|security|encryption|^auth/],
  ['ssid', /ssid|wi-?fi|wlan|无线|网络名|^网络$|热点|network/],
  ['email', /邮箱|邮件|e-?mail/],
  ['website', /网站|官网|主页|website|homepage|^web$/],
  ['link', /链接|网址|url|link/],
  ['wechat', /^微信(?:号|id|账号)?$|wechat|weixin/],
  ['phone', /手机|电话|座机|传真|联系方式|phone|mobile|^(?:tel|cell|fax)$/],
  ['address', /地址|address/],
  ['org', /公司|单位|企业|机构|company|organi[sz]ation|^org$/],
  ['title', /职位|职务|岗位|头衔|职称|position|^(?:job_?)?title$/],
  ['person', /姓名|名字|联系人|^(?:full_?name|contact(?:_?name)?)$/],
  ['note', /备注|说明|^(?:notes?|remarks?|comments?|description)$/],
  ['text', /内容|文本|文字|^(?:text|content|message)$/],
  ['ordinal', /^(?:序号|no\.?|#|index)$/],
  ['name', /名称|[桌台]号|房间|房号|name$|^(?:table|room|label)/],
];

const hasText = pattern => cell => pattern.test(cell.text.trim());

function getLinkText({text, linkTarget}) {
  return (linkTarget ?? text).normalize('NFKC').trim();
}

const isEmailCell = cell =>
  isEmailAddress(cell) && !getLinkText(cell).includes('/');

// By most cells of a column. These formats also overrule a header: 地址 may hold links.
const FORMAT_ROLES = [
  ['miniProgram', cell => isMiniProgramLike(getLinkText(cell))],
  ['email', isEmailCell],
  ['link', cell => isLink(getLinkText(cell))],
];

// By most cells of a column that has no known header.
const VALUE_ROLES = [
  ['phone', cell => isPhoneNumber({text: getLinkText(cell)})],
  [
    'address',
    hasText(/[省市区县].*[路街道巷号]|^\d+ .* (?:st|rd|ave|street|road)\b/i),
  ],
  [
    'org',
    hasText(/公司|集团|科技|银行|事务所|工作室|\b(?:inc|ltd|llc|corp)\b/i),
  ],
  [
    'title',
    hasText(
      /经理|总监|主管|专员|助理|顾问|主任|董事|总裁|创始人|师$|\b(?:manager|director|engineer|designer|ceo|cto)\b/i,
    ),
  ],
  ['ordinal', (cell, index) => cell.text.trim() === String(index + 1)],
];

// Text in these columns can look like a link or an address: zhang.san, Guest@a.cn.
const VERBATIM_ROLES = ['password', 'ssid', 'wechat'];

function findCellRole(roles, cells) {
  return roles.find(([, predicate]) => isMajority(cells, predicate))?.[0];
}

function findRole(header, cells) {
  const label = getLabelText({text: header});
  const headerRole = HEADER_ROLES.find(([, pattern]) =>
    pattern.test(label),
  )?.[0];
  const formatRole = findCellRole(FORMAT_ROLES, cells);
  if (VERBATIM_ROLES.includes(headerRole) && formatRole !== 'miniProgram') {
    return headerRole;
  }
  if (headerRole === 'website' && formatRole === 'link') {
    return headerRole;
  }
  return formatRole ?? headerRole ?? findCellRole(VALUE_ROLES, cells);
}

/**
 * Returns the columns of `source` that have data, each with its first filled
 * `cells` and the `role` that its header and values suggest, if any.
 *
 * @param {import('./source').Source} source
 */
export function classifyColumns(source) {
  return source.columns
    .map(column => {
      const cells = listFilledCells(source, column.index, SAMPLE_COUNT);
      return {...column, cells, role: findRole(column.header, cells)};
    })
    .filter(({cells}) => cells.length > 0);
}
