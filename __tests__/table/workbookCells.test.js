import {readTableFile} from '../../src/table';
import {createWorkbook, getTexts, readSheet} from './support';

const MARCH_5_2024 = 45356;

async function readCell(cell, sheet) {
  const {rows} = await readSheet({rows: [[cell, 'a']], ...sheet});
  return rows[0].cells[0];
}

describe('a number', () => {
  it.each([
    [13800138000, 0, '13800138000'],
    ['1.3800138E+10', 0, '13800138000'],
    ['13800138000.0', 0, '13800138000'],
    [123456789012345, 0, '123456789012345'],
    [0.1 + 0.2, 0, '0.3'],
    [0, 0, '0'],
    [13800138000, '0.00E+00', '13800138000'],
    [13800138000, '#,##0.00', '13800138000'],
    [13800138000, '0_ ', '13800138000'],
    [13800138000, '000\\-0000\\-0000', '138-0013-8000'],
    [7, '000', '007'],
    [123456, '00000000', '00123456'],
    [7, '"T_"000', 'T_007'],
    [7, '0"号桌"', '7号桌'],
    [12.5, 7, '¥12.50'],
    [0.15, 9, '15%'],
  ])('%s in the format %j is %s', async (value, format, text) => {
    expect(await readCell({value, format})).toEqual({text});
  });

  it('of more than 15 digits has lost digits', async () => {
    expect(await readCell({value: '1.10101199003074E+17'})).toEqual({
      text: '110101199003074000',
      problem: 'lostDigits',
    });
  });

  it('stored as text keeps every digit', async () => {
    const text = '110101199003074258';
    expect(await readCell(text)).toEqual({text});
  });
});

describe('a date', () => {
  it.each([
    [MARCH_5_2024, 14, '2024/3/5'],
    [MARCH_5_2024, 31, '2024年3月5日'],
    [MARCH_5_2024, 58, '3月5日'],
    [MARCH_5_2024, 'yyyy\\-mm\\-dd', '2024-03-05'],
    [MARCH_5_2024, '[$-F800]dddd\\,\\ mmmm\\ dd\\,\\ yyyy', '2024年3月5日'],
    [MARCH_5_2024, '[$-804]m"月"d"日"\\ aaaa;@', '3月5日 星期二'],
    [MARCH_5_2024 + 1 / 3, 22, '2024/3/5 8:00'],
    [0.6, 21, '14:24:00'],
  ])('%s in the format %j is %s', async (value, format, text) => {
    expect(await readCell({value, format})).toEqual({text});
  });

  it.each(['1', 'true'])('counts from 1904 with date1904="%s"', async flag => {
    const file = createWorkbook([{rows: [[{value: 1, format: 14}]]}], {
      workbookXml: `<workbookPr date1904="${flag}"/>`,
    });
    expect(getTexts(await readTableFile(file))).toEqual([['1904/1/2']]);
  });

  it('out of range is an error value', async () => {
    const cell = await readCell({value: 13800138000, format: 14});
    expect(cell.problem).toBe('errorValue');
  });
});

describe('other cells', () => {
  it.each([
    ['a boolean', 'b', '<v>0</v>', 'FALSE'],
    ['a numeric formula', 'n', '<f>1+1</f><v>2</v>', '2'],
    ['a text formula', 'str', '<f>A2&amp;"1"</f><v>a.cn/1</v>', 'a.cn/1'],
    [
      'rich text',
      'inlineStr',
      '<is><r><t>大厅</t></r><r><rPr><b/></rPr><t> 01</t></r><rPh><t>dà</t></rPh></is>',
      '大厅 01',
    ],
    [
      'an escaped line break',
      'inlineStr',
      '<is><t>a_x000D_\r\nb</t></is>',
      'a\nb',
    ],
    [
      'emoji as character references',
      'inlineStr',
      '<is><t>&#128512;&#x1F600;</t></is>',
      '😀😀',
    ],
    [
      'a CDATA section',
      'inlineStr',
      '<is><t><![CDATA[<a>&amp;]]></t></is>',
      '<a>&amp;',
    ],
    [
      'text around a comment',
      'inlineStr',
      '<is><t>a<!-- c -->b</t></is>',
      'ab',
    ],
  ])('give the text of %s', async (_, type, xml, text) => {
    expect(await readCell({type, xml})).toEqual({text});
  });

  it('keep their surrounding spaces', async () => {
    expect(await readCell(' pass word ')).toEqual({text: ' pass word '});
  });

  it('report an error value', async () => {
    expect(await readCell({type: 'e', xml: '<f>NA()</f><v>#N/A</v>'})).toEqual({
      text: '#N/A',
      problem: 'errorValue',
    });
  });

  it('report a formula that was never calculated', async () => {
    expect(await readCell({xml: '<f>1+1</f><v></v>'})).toEqual({
      text: '',
      problem: 'uncalculated',
    });
  });

  it('are empty when their formula gives ""', async () => {
    const rows = [[{type: 'str', xml: '<f>""</f><v></v>'}], ['a']];
    expect(getTexts(await readSheet({rows}))).toEqual([['a']]);
  });
});

describe('a hyperlink', () => {
  function createLinkedSheet(attributes = '') {
    return {
      trailingXml: `<hyperlinks><hyperlink ref="A1" r:id="0" ${attributes}/></hyperlinks>`,
      linkTargets: ['https://a.cn/?t=1&s=2'],
    };
  }

  it('gives a caption its target', async () => {
    expect(await readCell('点餐', createLinkedSheet())).toEqual({
      text: '点餐',
      linkTarget: 'https://a.cn/?t=1&s=2',
    });
  });

  it('keeps the fragment of its target', async () => {
    const cell = await readCell('点餐', createLinkedSheet('location="/menu"'));
    expect(cell.linkTarget).toBe('https://a.cn/?t=1&s=2#/menu');
  });

  it('does not override a link that the cell shows', async () => {
    expect(await readCell('b.cn/2', createLinkedSheet())).toEqual({
      text: 'b.cn/2',
    });
  });
});

describe('a merged cell', () => {
  function readMergedSheet(rows, ...references) {
    const elements = references.map(ref => `<mergeCell ref="${ref}"/>`);
    return readSheet({
      rows,
      trailingXml: `<mergeCells>${elements.join('')}</mergeCells>`,
    });
  }

  it('belongs to each row that it spans', async () => {
    const rows = [
      ['一楼', 1],
      [null, 2],
      [null, 3],
    ];
    expect(getTexts(await readMergedSheet(rows, 'A1:A2'))).toEqual([
      ['一楼', '1'],
      ['一楼', '2'],
      ['', '3'],
    ]);
  });

  it('does not turn an empty row into a row', async () => {
    const table = await readMergedSheet([['一楼', 1], []], 'A1:A2');
    expect(table.rows).toHaveLength(1);
  });

  it('hides the values that it covers', async () => {
    const table = await readMergedSheet([['a', 'covered', 'c']], 'A1:B1');
    expect(getTexts(table)).toEqual([['a', 'c']]);
  });

  it('may be a title above a header of two levels', async () => {
    const rows = [
      ['通讯录'],
      ['姓名', '联系方式'],
      [null, '手机', '邮箱'],
      ['王芳', 13800138000, 'w@a.cn'],
    ];
    const table = await readMergedSheet(rows, 'A1:C1', 'A2:A3', 'B2:C2');
    expect(getTexts(table)).toEqual([
      ['姓名', '手机', '邮箱'],
      ['王芳', '13800138000', 'w@a.cn'],
    ]);
  });
});
