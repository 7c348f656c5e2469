import {
  getFormValues,
  getRecordData,
  RECORD_FORMS,
  validateField,
} from '../../src/forms';

function getField(kind, name) {
  return RECORD_FORMS[kind].fields.find(field => field.name === name);
}

function getError(kind, name, value) {
  return validateField(
    getField(kind, name),
    getFormValues(RECORD_FORMS[kind].fields, {[name]: value}),
  );
}

describe('repair', () => {
  test.each([
    ['url', 'url', ' example.cn ', 'https://example.cn'],
    ['url', 'url', 'example.cn:8080/a', 'https://example.cn:8080/a'],
    ['url', 'url', 'nas:5000', 'https://nas:5000'],
    ['url', 'url', '192.168.1.1', 'https://192.168.1.1'],
    ['url', 'url', '//a.cn/?to=http://b.cn', 'https://a.cn/?to=http://b.cn'],
    ['url', 'url', 'Http:/a.cn', 'http://a.cn'],
    ['url', 'url', 'ｈｔｔｐｓ：／／a。cn／？t＝１', 'https://a.cn/?t=1'],
    ['url', 'url', '例子。中国/橙（水果）。', 'https://例子.中国/橙（水果）。'],
    ['url', 'url', 't{n}.a.cn/?table=｛n｝', 'https://t{n}.a.cn/?table={n}'],
    ['url', 'url', 'tel:10086', 'tel:10086'],
    ['url', 'url', 'com.example.app://home', 'com.example.app://home'],
    ['phone', 'number', '＋８６（010）6552-9988', '+8601065529988'],
    ['phone', 'number', '\u202d138 0013\u20118000\u202c', '13800138000'],
    ['email', 'to', ' lin＠example。com', 'lin@example.com'],
    ['facetime', 'handle', '138-0013-8000', '13800138000'],
    ['facetime', 'handle', 'a-b@example.com ', 'a-b@example.com'],
    ['bluetooth', 'mac', '00-1a-7d-da-71-13', '00:1A:7D:DA:71:13'],
    ['bluetooth', 'mac', '001a7dda7113', '00:1A:7D:DA:71:13'],
    ['contact', 'org', ' 小橙（北京） ', '小橙（北京）'],
    ['url', 'url', 'https://https://a.cn', 'https://a.cn'],
    ['url', 'url', '网址：https://a.cn', 'https://a.cn'],
    ['url', 'url', 'https：//a。cn/menu？t=1', 'https://a.cn/menu?t=1'],
    ['url', 'url', 'a.cn？t＝1', 'https://a.cn?t=1'],
    ['url', 'url', 'a.cn/星球大战：新希望', 'https://a.cn/星球大战：新希望'],
    ['url', 'url', 'https;//a.cn', 'https://a.cn'],
    ['url', 'url', '{n}', 'https://{n}'],
    ['email', 'to', 'mailto:a@b.cn', 'a@b.cn'],
    ['email', 'to', '张三 <a@b.cn>；', 'a@b.cn'],
    ['phone', 'number', '+86 (0)10 1234 5678', '+861012345678'],
    ['androidApp', 'packageName', 'com。tencent。mm ', 'com.tencent.mm'],
  ])('%s.%s turns %j into %j', (kind, name, input, expected) => {
    expect(getRecordData(kind, {[name]: input})[name]).toBe(expected);
  });

  test.each([
    ['wifi', 'ssid'],
    ['wifi', 'password'],
    ['text', 'text'],
    ['sms', 'body'],
    ['email', 'body'],
  ])('never alters %s.%s', (kind, name) => {
    const input = ' １２３，ａ-b。 ';
    expect(getRecordData(kind, {[name]: input})[name]).toBe(input);
  });
});

test.each([
  'https://example.cn/wiki/星球大战：新希望',
  'https://example.cn/?q=甲＆乙＃1',
  'https://example.cn/ＡＢＣ／１２３#第１章',
  'https://example.cn/?next=https：／／b。cn',
  'exampleapp://房间：１/？',
  'smsto:110:你好，世界！',
])('repair does not change the valid link %s', url => {
  expect(getRecordData('url', {url})).toEqual({url});
});

test.each([
  ['快来点单 https://a.cn/1?t=2 长按复制', 'https://a.cn/1?t=2'],
  ['【小橙】https://a.cn/1', 'https://a.cn/1'],
  [' a.cn/?next=https://b.cn\n', 'https://a.cn/?next=https://b.cn'],
])('pasting %j gives the link %s', (text, expected) => {
  expect(getField('url', 'url').repairPastedText(text)).toBe(expected);
});

describe('validation', () => {
  test.each([
    ['url', 'url', 'htp://a.cn', 'http://a.cn'],
    ['url', 'url', 'ttps://a.cn/menu', 'https://a.cn/…'],
    ['url', 'url', 'hhttps://a.cn', 'https://a.cn'],
    ['url', 'url', 'httos://a.cn', 'https://a.cn'],
    ['url', 'url', 'https://www,a,cn', 'www.a.cn'],
    ['email', 'to', 'a@qq,com', 'a@qq.com'],
    ['email', 'to', 'a@.qq..com', 'a@qq.com'],
    ['email', 'to', 'a@@qq.com', 'a@qq.com'],
    ['email', 'to', 'a#qq.com', 'a@qq.com'],
  ])('%s.%s refuses %j and suggests %s', (kind, name, value, correction) => {
    expect(getError(kind, name, value)).toContain(`是不是 ${correction}？`);
  });

  test.each(['ftp', 'ftps', 'sftp', 'tftp', 'ssh', 'smtp', 'rtsp'])(
    'does not take the scheme %s for a misspelling',
    scheme => {
      expect(getError('url', 'url', `${scheme}://a.cn`)).toBeUndefined();
    },
  );

  test.each([
    ['url', 'url', 'www.example.com:menu', '请输入完整的网址'],
    ['url', 'url', 'example.com{n}', '不能紧跟在域名后面'],
    ['email', 'to', '邮箱：a@b.cn', '请输入一个完整的邮箱地址'],
    ['email', 'to', 'a@qq，com', '请输入一个完整的邮箱地址'],
    ['email', 'to', 'a@b.cn。', '请输入一个完整的邮箱地址'],
  ])('%s.%s refuses the ambiguous %j', (kind, name, value, message) => {
    expect(getError(kind, name, value)).toContain(message);
  });

  test.each([
    ['url', 'url', 'a.cn/menu?table={n}'],
    ['url', 'url', '例子.中国'],
    ['url', 'url', 'http://[::1]:8080/'],
    ['url', 'url', 'geo:39.9,116.4'],
    ['phone', 'number', '110'],
    ['phone', 'number', '1'.repeat(20)],
    ['wifi', 'ssid', 'a'.repeat(32)],
    ['wifi', 'password', 'a'.repeat(8)],
    ['wifi', 'password', 'a'.repeat(63)],
    ['contact', 'phone', ' '],
    ['facetime', 'handle', '１３８ 0013 8000'],
    ['miniProgram', 'url', 'weixin://dl/business/?t=Akeatr890b'],
    ['miniProgram', 'url', 'weixin://dl/business/?appid=wx1&path=pages/a'],
    ['miniProgram', 'url', 'wxaurl.cn/Akeatr890b'],
    ['miniProgram', 'url', 'https://wxmpurl.cn/Akeatr890b'],
  ])('%s.%s accepts %j', (kind, name, value) => {
    expect(getError(kind, name, value)).toBeUndefined();
  });

  test.each([
    ['url', 'url', '  ', '请输入网址'],
    ['url', 'url', '菜单', '完整的网址'],
    ['url', 'url', 'https://', '完整的网址'],
    ['url', 'url', 'lin@example.com', '完整的网址'],
    ['url', 'url', 'a.cn/b c', '空格'],
    ['url', 'url', 'https://a..cn', '域名'],
    ['url', 'url', 'a.cn:99999', '端口'],
    ['url', 'url', 'a.cn:123456', '端口'],
    ['phone', 'number', '12', '3–20 个字符，目前 2 个'],
    ['phone', 'number', '1'.repeat(21), '目前 21 个'],
    ['phone', 'number', '138abc', '只能包含数字'],
    ['email', 'to', 'lin', '需要包含 @'],
    ['email', 'to', 'a@.cn', '@ 后面应类似'],
    ['email', 'to', 'a@qq', '@ 后面应类似'],
    ['text', 'text', ' \n\u3000\u200b', '不能只有空格'],
    ['text', 'text', '菜\ufffd', '乱码'],
    ['wifi', 'ssid', ' ', '不能只有空格'],
    ['wifi', 'password', '橙'.repeat(22), '目前 66 字节'],
    ['phone', 'number', '010-55550100 转 802', '请填在“分机”一栏'],
    ['phone', 'extension', '8a', '只能包含数字'],
    ['email', 'to', 'lin@', '完整的邮箱地址'],
    ['facetime', 'handle', 'lin', '需要包含 @'],
    ['wifi', 'ssid', '', '请输入网络名称'],
    ['wifi', 'ssid', '橙'.repeat(11), '目前 33 字节'],
    ['wifi', 'password', 'latte', '密码需要 8–63 个字符，目前 5 个'],
    ['wifi', 'password', 'a'.repeat(64), '目前 64 个'],
    ['bluetooth', 'mac', '00:1A:7D:DA:71', '6 组'],
    ['bluetooth', 'deviceName', '橙'.repeat(61), '最多 60 个字符'],
    ['contact', 'name', ' ', '请输入姓名'],
    ['contact', 'email', 'lin', '需要包含 @'],
    ['androidApp', 'packageName', '微信', 'com.tencent.mm'],
    ['miniProgram', 'url', '#小程序://小橙咖啡/Akeatr890b', '只能在微信里打开'],
    ['miniProgram', 'url', 'weixin://dl/business/?t=', '不是完整的小程序链接'],
    [
      'miniProgram',
      'url',
      'https://wxaurl.cn.example.com/a',
      '不是完整的小程序链接',
    ],
  ])('%s.%s refuses %j with "%s"', (kind, name, value, expected) => {
    expect(getError(kind, name, value)).toContain(expected);
  });

  test('text may have 2,000 characters, counting an emoji once', () => {
    expect(getError('text', 'text', '😀'.repeat(2000))).toBeUndefined();
  });

  test('text may not have 2,001 characters', () => {
    expect(getError('text', 'text', 'a'.repeat(2001))).toBe(
      '文本最多 2000 个字符，目前 2001 个',
    );
  });

  test('an open network needs no password', () => {
    const values = getFormValues(RECORD_FORMS.wifi.fields, {auth: 'open'});
    expect(validateField(getField('wifi', 'password'), values)).toBeUndefined();
  });

  const textFields = Object.entries(RECORD_FORMS).flatMap(([kind, {fields}]) =>
    fields
      .filter(field => field.defaultValue === '' && field.type !== 'choice')
      .map(field => [kind, field.name]),
  );

  test.each(textFields)('%s.%s has a length limit', (kind, name) => {
    const longText = '1'.repeat(2001);
    const values = {[name.replace('Extension', '')]: '110', [name]: longText};
    expect(validateField(getField(kind, name), values)).toMatch(/目前|6 组/);
  });
});

describe('hints', () => {
  test('a link explains a full-width question mark before a parameter', () => {
    expect(
      getField('url', 'url').getHint({url: 'https://a.cn/m？t=1'}),
    ).toContain('全角');
  });

  test.each([
    ['auth', 'wpa3', '按 WPA2 写入'],
    ['hidden', true, '无法记录'],
    ['ssid', 'Cafe ', '空格'],
    ['password', 'ｌatte123', '全角'],
  ])('wifi.%s explains the value %j', (name, value, expected) => {
    const values = getFormValues(RECORD_FORMS.wifi.fields, {[name]: value});
    expect(getField('wifi', name).getHint(values)).toContain(expected);
  });
});
