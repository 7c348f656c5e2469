import {NTAG_CAPACITIES} from '../nfc';
import {ROUTES} from './routes';
import {TAG_TYPE_LABELS} from './tagLabels';
import {COMMON_USES, OTHER_USES, describeCapacity} from './tagUses';

/**
 * One page of the help. docs/first-use.md gives the source of each claim.
 *
 * @typedef {object} HelpTopic
 * @property {string} title
 * @property {string} caption
 * @property {string} icon
 * @property {string} color
 * @property {string} summary The short answer, shown first.
 * @property {HelpSection[]} sections
 * @property {'scan' | 'showGuide' | 'openShortcuts'} [action] Its main button.
 *
 * @typedef {object} HelpSection A heading and one card.
 * @property {string} heading
 * @property {Array<HelpRow | import('./tagUses').TagUse>} rows
 * @property {boolean} [isNumbered] The rows are steps.
 *
 * @typedef {object} HelpRow ListRow props, and where the row leads.
 * @property {string} [topicId]
 * @property {string} [routeName] Opened with `params`, on a phone that has NFC.
 */

export const SHORTCUTS_ROW = {
  icon: 'lightning-bolt-outline',
  color: 'pink',
  title: 'iPhone 快捷指令',
  caption: '不用写入，看看怎么设置',
  topicId: 'shortcuts',
};

const createChipRow = ({tagType, availableByteCount}) => ({
  icon: 'nfc-variant',
  title: `${TAG_TYPE_LABELS[tagType]} · ${availableByteCount} 字节`,
  caption: describeCapacity(availableByteCount),
});

/** @type {Object<string, HelpTopic>} */
export const HELP_TOPICS = {
  uses: {
    title: '标签能做什么',
    caption: '网页、电话、Wi-Fi、名片',
    icon: 'lightbulb-on-outline',
    color: 'primary',
    summary:
      '标签是一张不用电池的小贴纸，能存一点内容。写好以后，别人用带 NFC 的手机碰一下就行，不必安装橙签。',
    sections: [
      {heading: '写入内容（需要会员）', rows: [...COMMON_USES, ...OTHER_USES]},
      {
        heading: '不用写入（免费）',
        rows: [
          SHORTCUTS_ROW,
          {
            icon: 'playlist-plus',
            color: 'indigo',
            title: '给物品登记',
            caption: '贴上后扫进分组，再扫就知道是哪一件',
            routeName: ROUTES.batchRegister,
          },
        ],
      },
      {
        heading: '做不到的',
        rows: [
          {
            title: '复制门禁卡、公交卡或银行卡',
            caption: '橙签不会复制或改动这些卡，也不能把手机变成一张卡。',
          },
        ],
      },
    ],
  },
  stickers: {
    title: '该买哪种贴纸',
    caption: '拿不准就选 NTAG215',
    icon: 'sticker-outline',
    color: 'teal',
    summary:
      '认准 NTAG213、NTAG215 或 NTAG216。iPhone 和安卓都能读写，也都能设密码。拿不准就选 NTAG215。',
    sections: [
      {heading: '区别在于能写多少', rows: NTAG_CAPACITIES.map(createChipRow)},
      {
        heading: '下单之前',
        rows: [
          {
            title: '贴在金属上，要选“抗金属”款',
            caption: '普通贴纸贴在金属上会扫不到。',
          },
          {
            title: '别买门禁用的 ID 卡、M1 卡',
            caption: 'ID 卡所有手机都扫不到，M1 卡 iPhone 扫不到。',
          },
          {
            title: '先买几张试试',
            caption:
              '飞聚、复旦的兼容芯片也能用。扫一下就知道型号、容量和能不能设密码。',
          },
        ],
      },
    ],
    action: 'scan',
  },
  shortcuts: {
    title: SHORTCUTS_ROW.title,
    caption: '碰一下就计时或放音乐',
    icon: SHORTCUTS_ROW.icon,
    color: SHORTCUTS_ROW.color,
    summary:
      '快捷指令只认标签的序列号，所以空白标签就能用，不用写入。需要 iPhone XS、XR 或更新的机型。',
    sections: [
      {
        heading: '在 iPhone 上设置',
        isNumbered: true,
        rows: [
          {title: '打开“快捷指令”', caption: '进入“自动化”，新建一个。'},
          {title: '选择“NFC”', caption: '点“扫描”，靠近标签，给它起个名字。'},
          {title: '选择“立即运行”', caption: '旧系统里是关闭“运行前询问”。'},
          {title: '添加要做的事', caption: '比如开始计时、播放音乐。'},
        ],
      },
      {
        heading: '请注意',
        rows: [
          {
            title: '只对你自己的 iPhone 有效',
            caption: '想让别人碰了也有反应，要往标签里写入内容。',
            topicId: 'uses',
          },
        ],
      },
    ],
    action: 'openShortcuts',
  },
  iphone: {
    title: 'iPhone 碰了没反应',
    caption: 'Wi-Fi 和名片要用二维码',
    icon: 'apple',
    color: 'slate',
    summary:
      '不打开应用时，iPhone 只认链接一类的记录，有几条也只认第一条。这是系统的限制，标签没有坏。',
    sections: [
      {
        heading: '看看写的是什么',
        rows: [
          {
            icon: 'check',
            color: 'success',
            title: '网址、电话、短信、邮件、FaceTime',
            caption: '屏幕顶部会弹出通知，点一下打开。',
          },
          {
            icon: 'close',
            color: 'error',
            title: 'Wi-Fi、名片、文本、蓝牙',
            caption: '没有反应，用橙签扫描才能看到。',
          },
          {
            icon: 'qrcode',
            color: 'blue',
            title: '在旁边贴个二维码',
            caption: '保存标签后就能打印，用相机扫。',
            routeName: ROUTES.savedList,
          },
        ],
      },
      {
        heading: '写的是网址，还是没反应',
        rows: [
          {
            title: '点亮屏幕，用手机顶端去碰',
            caption: '开着相机、钱包或飞行模式时，iPhone 不读标签。',
          },
          {
            title: '需要 iPhone XS、XR 或更新的机型',
            caption: '更早的机型要先打开扫描标签的应用。',
          },
          {
            title: '标签不能是“读写需密码”',
            caption: '给别人用的标签，保护范围请选“仅写入”。',
          },
        ],
      },
    ],
  },
  scanning: {
    title: '扫不到或写不进',
    caption: '位置、手机壳和金属表面',
    icon: 'access-point-off',
    color: 'sky',
    summary:
      '多半是没对准或移开太早。让标签靠近手机，保持不动，等振动之后再拿开。',
    sections: [
      {
        heading: '扫不到',
        isNumbered: true,
        rows: [
          {
            title: '慢慢换个位置',
            caption: 'iPhone 在顶端，安卓多在背面上半部。',
          },
          {title: '取下手机壳', caption: '厚壳、金属环和壳里的卡都会干扰。'},
          {title: '一次只放一个标签', caption: '并且远离金属表面。'},
          {
            title: '换一个标签试试',
            caption: 'ID 门禁卡扫不到；贴纸折过可能会坏。',
          },
        ],
      },
      {
        heading: '写不进',
        rows: [
          {
            title: '连接中断',
            caption: '先别关闭提示，用同一个标签点“重试”。',
          },
          {
            title: '标签是只读的',
            caption: '它已被锁定，锁定无法解除，只能换一个。',
          },
          {
            title: '标签容量不足',
            caption: '少写一些，或换容量更大的贴纸。',
            topicId: 'stickers',
          },
        ],
      },
    ],
    action: 'showGuide',
  },
  password: {
    title: '密码不对或忘了',
    caption: '别反复猜，先看格式',
    icon: 'key-alert-outline',
    color: 'indigo',
    summary: '先别反复猜：有些标签输错多次后，会永久拒绝密码。',
    sections: [
      {
        heading: '密码没有通过',
        isNumbered: true,
        rows: [
          {
            title: '选对密码的格式',
            caption:
              '要和设置时一样。在 NFC Tools 里设的，请选“文本”，并注意大小写和空格。',
          },
          {
            title: '贴稳后再试一次',
            caption: '标签没贴稳时，正确的密码也会不通过。',
          },
          {
            title: '上次改密码时中断过？',
            caption: '新密码和旧密码都有可能，各试一次。',
          },
        ],
      },
      {
        heading: '其他情况',
        rows: [
          {
            title: '忘了密码',
            caption:
              '橙签不保存密码，无法找回或重置。保存过的标签可以换一张新贴纸。',
            routeName: ROUTES.savedList,
          },
          {
            title: '不想再用密码',
            caption: '输入现在的密码，就可以移除它。',
            routeName: ROUTES.toolWarning,
            params: {operation: 'removePwd'},
          },
          {
            title: '提示“标签受到保护”',
            caption: '这种保护橙签打不开，要用设置它的应用来解除。',
          },
        ],
      },
    ],
  },
};

/** @returns {HelpRow} A row that opens the topic `topicId`. */
export function createTopicRow(topicId) {
  const {icon, color, title, caption} = HELP_TOPICS[topicId];
  return {icon, color, title, caption, topicId};
}

/** @type {HelpSection[]} */
export const HELP_INDEX = [
  {
    heading: '第一次用',
    rows: ['uses', 'stickers', 'shortcuts'].map(createTopicRow),
  },
  {
    heading: '遇到问题',
    rows: ['iphone', 'scanning', 'password'].map(createTopicRow),
  },
];
