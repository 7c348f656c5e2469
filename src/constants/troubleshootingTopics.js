import {ROUTES} from './routes';

/** @type {Object<string, import('./helpTopics').HelpTopic>} */
export const TROUBLESHOOTING_TOPICS = {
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
