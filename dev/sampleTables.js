import writeXlsxFile from 'write-excel-file/universal-single-thread';

const AREAS = [
  {name: '大厅', floor: '一楼', tableCount: 24},
  {name: '包间', floor: '二楼', tableCount: 10},
  {name: '露台', floor: '三楼', tableCount: 6},
];

function createOrderLink(tableIndex) {
  const code = (0x7f3a91 + tableIndex * 0x41109d) % 0x1000000;
  return `https://order.example.cn/s/88213/t?code=${code.toString(16).padStart(6, '0')}`;
}

/** A header and the 40 tables of a restaurant. */
export const RESTAURANT_ROWS = [
  ['桌号', '区域', '点餐链接'],
  ...AREAS.flatMap(({name, floor, tableCount}) =>
    Array.from({length: tableCount}, (_, index) => [
      `${name} ${String(index + 1).padStart(2, '0')}`,
      floor,
    ]),
  ).map((cells, index) => [...cells, createOrderLink(index)]),
];

/** RESTAURANT_ROWS as Excel puts them on the clipboard. */
export const PASTED_RESTAURANT_TABLE = RESTAURANT_ROWS.map(
  cells => `${cells.join('\t')}\r\n`,
).join('');

const COLLEAGUES = [
  ['王芳', 'wangfang', '总经理'],
  ['李伟', 'liwei', '销售总监'],
  ['张敏', 'zhangmin', '客户经理'],
  ['刘洋', null, '客户经理'],
  ['陈静', 'chenjing', null],
  ['杨磊', 'yanglei', '产品经理'],
  ['赵丽', 'zhaoli', '设计师'],
  ['黄强', null, null],
  ['周婷', 'zhouting', '市场专员'],
  ['吴军', 'wujun', '工程师'],
  ['徐娜', 'xuna', '财务'],
  ['孙浩', 'sunhao', null],
  ['欧阳雪', 'ouyangxue', '人事'],
  ['朱明', null, '采购'],
  ['何琳', 'helin', '行政'],
];

/** A header and 15 cards. As in a real sheet, phones are numbers and some cells blank. */
export const BUSINESS_CARD_ROWS = [
  ['姓名', '手机', '邮箱', '公司', '职位'],
  ...COLLEAGUES.map(([name, mailbox, jobTitle], index) => [
    name,
    13800138001 + index,
    mailbox && `${mailbox}@example.cn`,
    '青禾科技',
    jobTitle,
  ]),
];

/** Resolves to `{name, bytes}`: an .xlsx file with one sheet of `rows`. */
export async function createWorkbookFile(name, rows) {
  const arrayBuffer = await writeXlsxFile(rows).toArrayBuffer();
  return {name, bytes: new Uint8Array(arrayBuffer)};
}

export function createBusinessCardFile() {
  return createWorkbookFile('名片.xlsx', BUSINESS_CARD_ROWS);
}

const ROOM_ROWS = [
  ['客房网络一览'],
  ['房间', 'Wi-Fi 名称', '密码', '房型'],
  ...[801, 802, 803, 805].map(room => [
    `${room} 房`,
    `Hotel-${room}`,
    `sunny${room}day`,
    '大床房',
  ]),
];

/** Resolves to a workbook with two sheets, of which the first has a title row. */
export async function createHotelFile() {
  const arrayBuffer = await writeXlsxFile([
    {sheet: '客房', data: ROOM_ROWS},
    {sheet: '餐厅', data: RESTAURANT_ROWS},
  ]).toArrayBuffer();
  return {name: '西湖店.xlsx', bytes: new Uint8Array(arrayBuffer)};
}
