import {parsePastedTable} from '../../src/table';
import {getTexts} from './support';

const LINK_ROWS = '大厅 02|a.cn/2\n大厅 03|https://a.cn/3';
const CARD_ROWS =
  '李伟|13800138001|li@a.cn||\n张敏|138 0013 8002||青禾科技|经理';
const WIFI_ROWS = 'Office|88888888\n二楼|13800138000';
const CARD_HEADER = '姓名|手机|邮箱|公司|职位';

function parseLines(...lines) {
  return parsePastedTable(lines.join('\n').replaceAll('|', '\t'));
}

describe('the first row', () => {
  it.each([
    ['桌号|点餐链接', LINK_ROWS],
    ['展品|语音讲解', LINK_ROWS],
    ['Name|URL', LINK_ROWS],
    [CARD_HEADER, CARD_ROWS],
    ['*姓名（必填）|手机1|||', CARD_ROWS],
    ['同事|联络方式|||', CARD_ROWS],
    ['Wi-Fi 名称|密码', WIFI_ROWS],
    ['分店|WiFi密码', WIFI_ROWS],
    ['SSID|Password', WIFI_ROWS],
    ['网址', 'a.cn/1\na.cn/2'],
    ['姓名', '张三\n李四'],
    ['桌号|链接', `${LINK_ROWS}\n桌号|链接`],
  ])('%s is a header', (firstRow, otherRows) => {
    expect(parseLines(firstRow, otherRows)).toMatchObject({
      hasHeader: true,
      titles: [],
    });
  });

  it.each([
    ['前台|a.cn/1', LINK_ROWS],
    ['大厅 01|', LINK_ROWS],
    ['大厅 01|还没生成', LINK_ROWS],
    ['前台|待定', LINK_ROWS],
    ['前台|htp:/a', LINK_ROWS],
    ['前台|a.cn/点餐链接', LINK_ROWS],
    ['王芳||||', CARD_ROWS],
    ['王芳|||橙子公司|经理', CARD_ROWS],
    ['王芳|无|无||', CARD_ROWS],
    ['Guest|welcome', WIFI_ROWS],
    ['Guest|password', WIFI_ROWS],
    ['访客|无密码', WIFI_ROWS],
    ['前台', '101\n102'],
    ['华为手机', '苹果平板\n小米电视'],
    ['张三', '李四\n王五'],
  ])('%s is data', (firstRow, otherRows) => {
    expect(parseLines(firstRow, otherRows)).toMatchObject({
      hasHeader: false,
      titles: [],
    });
  });

  it('is data when it is the only row and has no label', () => {
    expect(parseLines('大厅|a.cn/1').hasHeader).toBe(false);
  });
});

describe('rows above the header', () => {
  it('are left out and reported as titles', () => {
    const table = parseLines(
      '青禾科技',
      '制表：王芳|||2024/3/5',
      '',
      CARD_HEADER,
      CARD_ROWS,
    );
    expect(table).toMatchObject({
      hasHeader: true,
      titles: ['青禾科技', '制表：王芳 2024/3/5'],
      rows: [{rowNumber: 4}, {rowNumber: 5}, {rowNumber: 6}],
    });
  });

  it.each([
    ['门店点餐链接', '桌号|链接', LINK_ROWS],
    ['展品清单', '展品|语音讲解', LINK_ROWS],
    ['链接汇总', '网址', 'a.cn/1\na.cn/2'],
  ])('include the title %s', (title, header, rows) => {
    expect(parseLines(title, header, rows).titles).toEqual([title]);
  });

  it('leave no empty column behind', () => {
    expect(getTexts(parseLines('餐桌清单', '|桌号|链接', '|1|a.cn/1'))).toEqual(
      [
        ['桌号', '链接'],
        ['1', 'a.cn/1'],
      ],
    );
  });

  it.each([
    ['大厅 01|', '桌号|链接', LINK_ROWS],
    ['|a.cn/1', '桌号|链接', LINK_ROWS],
    ['前台|', '吧台|问店长', LINK_ROWS],
    ['张三', '姓名', '李四'],
  ])('stay when they may be data, as %s may', (firstRow, secondRow, rows) => {
    expect(parseLines(firstRow, secondRow, rows).rows[0].rowNumber).toBe(1);
  });
});
