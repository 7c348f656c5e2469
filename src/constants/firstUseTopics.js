import {NTAG_CAPACITIES} from '../nfc';
import {ROUTES} from './routes';
import {TAG_TYPE_LABELS} from './tagLabels';
import {COMMON_USES, OTHER_USES, describeCapacity} from './tagUses';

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

/** @type {Object<string, import('./helpTopics').HelpTopic>} */
export const FIRST_USE_TOPICS = {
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
};
