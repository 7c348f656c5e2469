import {createMifareClassicTag} from './tags/mifareClassicTag';
import {createNdefTag} from './tags/ndefTag';
import {getSampleMessage} from './tags/sampleMessages';
import {createType2Tag} from './tags/type2Tag';

export const SAMPLE_PASSWORD = '1234ABCD';
// The first four bytes of the MD5 of the text 1234.
const TEXT_PASSWORD = '81DC9BDB';

const getMessageBytes = name => (name ? getSampleMessage(name) : []);

function defineType2(label, chipName, uid, {message, ...options} = {}) {
  const messageBytes = getMessageBytes(message);
  return {
    label,
    createTag: () => createType2Tag({chipName, uid, messageBytes, ...options}),
  };
}

function defineNdef(label, family, uid, {message, ...options}) {
  const messageBytes = getMessageBytes(message);
  return {
    label,
    createTag: () => createNdefTag({family, uid, messageBytes, ...options}),
  };
}

/** `createTag` takes the number of a tag in the roll, from 1. */
function defineRoll(label, chipName, uidPrefix) {
  function createTag(tagNumber = 1) {
    const suffix = tagNumber.toString(16).toUpperCase().padStart(4, '0');
    return createType2Tag({chipName, uid: uidPrefix + suffix});
  }
  return {label, createTag};
}

/** The tags that the simulated phone can find, by `tagId`. */
export const SAMPLE_TAGS = {
  cafe: defineType2(
    '咖啡店：网址和 Wi-Fi（NTAG215）',
    'ntag215',
    '04A23B1A6C5E80',
    {message: 'cafe'},
  ),
  url: defineType2('网址（NTAG213）', 'ntag213', '0451C8E2B47180', {
    message: 'url',
  }),
  contact: defineType2('名片（NTAG215）', 'ntag215', '047D19F2A35C81', {
    message: 'contact',
  }),
  allKinds: defineType2(
    '全部记录类型（NTAG216）',
    'ntag216',
    '04E6420A9D3F80',
    {message: 'allKinds'},
  ),
  foreignContact: defineType2(
    '其他应用写的名片（NTAG216）',
    'ntag216',
    '04B2715C0E9A80',
    {message: 'foreignContact'},
  ),
  foreignRecords: defineType2(
    '其他应用写的各种记录（NTAG216）',
    'ntag216',
    '04B2715C0E9B80',
    {message: 'foreignRecords'},
  ),
  densestQrCode: defineNdef(
    '二维码能放下的最长文本（ISO 7816）',
    'iso7816',
    '04B2715C0E9C80',
    {message: 'densestQrCode', capacity: 2048},
  ),
  unsafeLinks: defineType2('可疑链接（NTAG215）', 'ntag215', '0438B75AC21D90', {
    message: 'unsafeLinks',
  }),
  longContent: defineNdef(
    '超长文本和网址（ISO 7816）',
    'iso7816',
    '042F6A92D14B80',
    {message: 'longContent', capacity: 16384},
  ),
  manyRecords: defineType2(
    '20 条记录（NTAG216）',
    'ntag216',
    '049C03DA7E6281',
    {message: 'manyRecords'},
  ),
  blank213: defineType2('空白 NTAG213', 'ntag213', '0413D5620B8A80'),
  blank215: defineType2('空白 NTAG215', 'ntag215', '0415A7C24E9380'),
  blank216: defineType2('空白 NTAG216', 'ntag216', '0416F18A37C580'),
  stickerRoll: defineRoll(
    '一卷空白贴纸：每次一张新的 NTAG213',
    'ntag213',
    '045C7E219A',
  ),
  cardRoll: defineRoll(
    '一叠空白卡片：每次一张新的 NTAG215',
    'ntag215',
    '046D8F32AB',
  ),
  readOnly: defineType2('已锁定（NTAG213）', 'ntag213', '04C4286A51F780', {
    message: 'url',
    pages: {2: '4C48FFFFE110120F', 0x28: 'FF0F3FBD', 0x2a: '40'},
  }),
  lockedWithOpenConfig: defineType2(
    '已锁定，配置未冻结（NTAG213）',
    'ntag213',
    '04C5296B52F880',
    {
      message: 'url',
      pages: {2: '4148FFFFE110120F', 0x28: 'FF0F3FBD'},
    },
  ),
  partlyLocked: defineType2(
    '锁定中断（NTAG213）',
    'ntag213',
    '04C62A6C53F980',
    {
      message: 'url',
      pages: {3: 'E110120F'},
    },
  ),
  partlyLockedEv1: defineType2(
    '锁定了一页（Ultralight EV1）',
    'ultralightEv1',
    '04C72B6D54FA80',
    {
      message: 'url',
      pages: {2: '43482000'},
    },
  ),
  // The NDEF TLV claims more bytes than the chip has.
  damaged: defineType2('内容损坏（NTAG213）', 'ntag213', '04D9703A86E481', {
    message: 'url',
    pages: {5: '3403F0D1'},
  }),
  passwordWholeTag: defineType2(
    `读写都要密码 ${SAMPLE_PASSWORD}（NTAG215）`,
    'ntag215',
    '046B5E12F0A980',
    {
      message: 'note',
      password: SAMPLE_PASSWORD,
    },
  ),
  passwordWritesOnly: defineType2(
    `写入要密码 ${SAMPLE_PASSWORD}（NTAG213）`,
    'ntag213',
    '0482AF4A19D681',
    {
      message: 'url',
      password: SAMPLE_PASSWORD,
      passwordScope: 'writesOnly',
    },
  ),
  passwordFromPage4: defineType2(
    `读写都要密码 ${SAMPLE_PASSWORD}，从第 04 页起（NTAG213）`,
    'ntag213',
    '046C5F13F1AA80',
    {
      message: 'url',
      password: SAMPLE_PASSWORD,
      auth0: 0x04,
    },
  ),
  // The message ends before the protection starts.
  partlyProtected: defineType2(
    `后半部分要密码 ${SAMPLE_PASSWORD}（NTAG215）`,
    'ntag215',
    '046D6014F2AB80',
    {
      message: 'url',
      password: SAMPLE_PASSWORD,
      auth0: 0x40,
    },
  ),
  passwordText: defineType2(
    '写入要文本密码 1234（NTAG213）',
    'ntag213',
    '046E6115F3AC80',
    {
      message: 'url',
      password: TEXT_PASSWORD,
      passwordScope: 'writesOnly',
    },
  ),
  passwordLocked: defineType2(
    `已锁定，读取要密码 ${SAMPLE_PASSWORD}（NTAG213）`,
    'ntag213',
    '046F6216F4AD80',
    {
      message: 'url',
      password: SAMPLE_PASSWORD,
      pages: {2: 'CF48FFFFE110120F', 0x28: 'FF0F3FBD'},
    },
  ),
  configLocked: defineType2(
    `配置已冻结，写入要密码 ${SAMPLE_PASSWORD}（NTAG213）`,
    'ntag213',
    '04F7319AE84280',
    {
      message: 'url',
      password: SAMPLE_PASSWORD,
      passwordScope: 'writesOnly',
      pages: {0x2a: '40050000'},
    },
  ),
  unformatted: defineType2(
    '未格式化（Ultralight）',
    'ultralight',
    '040E94B26D3880',
    {isFormatted: false},
  ),
  notNdef: defineType2('非 NDEF 标签（NTAG215）', 'ntag215', '04B0E7722C1581', {
    pages: {3: 'F110FFEEA5000100'},
  }),
  ultralight: defineType2('Ultralight', 'ultralight', '0427CC0AB95F80', {
    message: 'url',
  }),
  clone: defineType2('不报告型号的兼容芯片', 'clone', '1D8A46E3057100', {
    message: 'url',
  }),
  ntag213f: defineType2('NTAG213F', 'ntag213f', '04F1307B28C480', {
    message: 'url',
  }),
  ntag212: defineType2('NTAG212', 'ntag212', '04F2317C29C580', {
    message: 'url',
  }),
  feiju: defineType2('飞聚 213', 'feiju213', '53A1B27C3D0001', {
    message: 'url',
  }),
  fudan: defineType2('复旦 FM11NT021', 'fudan', '1D8B47E4067200', {
    message: 'url',
  }),
  feijuProtected: defineType2(
    `写入要密码 ${SAMPLE_PASSWORD}（飞聚 213）`,
    'feiju213',
    '53A2B37D3E0001',
    {
      message: 'url',
      password: SAMPLE_PASSWORD,
      passwordScope: 'writesOnly',
    },
  ),
  fudanProtected: defineType2(
    `读写都要密码 ${SAMPLE_PASSWORD}（复旦 FM11NT021）`,
    'fudan',
    '1D8C48E5077300',
    {
      message: 'url',
      password: SAMPLE_PASSWORD,
    },
  ),
  ignoresPassword: defineType2(
    '密码不起作用的兼容芯片',
    'feiju213',
    '53A3B47E3F0001',
    {
      message: 'url',
      chipTraits: {isAuth0Ignored: true},
    },
  ),
  ignoresReadProtection: defineType2(
    '只能保护写入的兼容芯片',
    'feiju213',
    '53A4B57F400001',
    {
      message: 'url',
      chipTraits: {isProtIgnored: true},
    },
  ),
  noFastRead: defineType2(
    '不支持快速读取（NTAG213）',
    'ntag213',
    '04F3327D2AC680',
    {
      message: 'url',
      chipTraits: {hasFastRead: false},
    },
  ),
  unsupportedProtected: defineType2(
    '读写都受保护的未知芯片',
    'unknown213',
    'AA31C8E2B47180',
    {
      message: 'url',
      password: SAMPLE_PASSWORD,
    },
  ),
  // Accepts the first WRITEs of a message, and refuses the rest.
  unsupportedWriteProtected: defineType2(
    '从第 08 页起禁止写入的未知芯片',
    'unknown213',
    'AA32C9E3B57280',
    {
      message: 'url',
      password: SAMPLE_PASSWORD,
      passwordScope: 'writesOnly',
      auth0: 0x08,
    },
  ),
  iso7816: defineNdef('ISO 7816', 'iso7816', '045A81C2F36D80', {
    message: 'contact',
    capacity: 2046,
  }),
  iso15693: defineNdef('ISO 15693', 'iso15693', 'E0040108C37B52A9', {
    message: 'note',
    capacity: 312,
  }),
  mifareClassic: defineNdef(
    'MIFARE Classic（仅 Android）',
    'mifareClassic',
    '6E3FA1D4',
    {message: 'url', capacity: 716},
  ),
  blankClassic: {
    label: '空白 MIFARE Classic（仅 Android）',
    createTag: () => createMifareClassicTag({uid: '5B21C7E0'}),
  },
  doorCard: {
    label: '门禁卡（MIFARE Classic，仅 Android）',
    createTag: () =>
      createMifareClassicTag({
        uid: '93D04A17',
        sectors: {5: {keyHex: '2A6F10C4B7E3', dataHex: '0803'}},
      }),
  },
  noUid: defineNdef('没有 UID（ISO 7816）', 'iso7816', null, {
    message: 'note',
    capacity: 2046,
  }),
  faultyMemory: defineType2(
    '存储故障：写入后内容不符（NTAG215）',
    'ntag215',
    '04ED6C2A90B381',
    {
      // The lowest bit of each page's last byte does not hold a 1.
      transformUserBytes: bytes => [...bytes.slice(0, 3), bytes[3] & 0xfe],
    },
  ),
};
