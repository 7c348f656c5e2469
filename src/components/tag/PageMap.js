import {StyleSheet} from 'react-native';
import {formatHex, parseHex} from '../../utils/bytes';
import AppCard from '../base/AppCard';
import AppText from '../base/AppText';
import Row from '../base/Row';

const ROLES = {
  uid: {label: '序列号', color: 'onSurface'},
  staticLock: {label: '静态锁定位', color: 'warning'},
  capabilityContainer: {label: '能力容器 CC', color: 'onSurface'},
  control: {label: '控制 TLV', color: 'onSurface'},
  message: {label: 'NDEF 消息', color: 'primary'},
  free: {label: '空闲'},
  dynamicLock: {label: '动态锁定位', color: 'warning'},
  config: {label: '配置', color: 'onSurface'},
  password: {label: '密码（读不出）'},
  other: {label: '其他'},
};

function formatPageRange(firstIndex, lastIndex) {
  const indexes =
    firstIndex === lastIndex ? [firstIndex] : [firstIndex, lastIndex];
  return formatHex(indexes, '–');
}

/** Returns one row for each page that was read and one for each unread range. */
function createRows(pages, pageCount, unreadLabel) {
  const rows = [];
  let nextIndex = 0;
  for (const page of [...pages, {index: pageCount}]) {
    if (page.index > nextIndex) {
      const address = formatPageRange(nextIndex, page.index - 1);
      rows.push({address, bytes: '', label: unreadLabel});
    }
    if (page.hex) {
      const bytes = formatHex(parseHex(page.hex), ' ');
      rows.push({
        address: formatHex([page.index]),
        bytes,
        ...ROLES[page.role],
      });
    }
    nextIndex = page.index + 1;
  }
  return rows;
}

/** After a full read, a page that is missing was refused by the tag. */
export default function PageMap({pages, pageCount, isFullRead}) {
  const rows = createRows(pages, pageCount, isFullRead ? '读不出' : '未读取');
  return (
    <AppCard contentStyle={styles.content}>
      {rows.map(({address, bytes, label, color}) => (
        <Row key={address} accessible>
          <AppText variant="code">{address}</AppText>
          <AppText variant="code" color={color} style={styles.bytes}>
            {bytes}
          </AppText>
          <AppText variant="caption" color={color}>
            {label}
          </AppText>
        </Row>
      ))}
    </AppCard>
  );
}

const styles = StyleSheet.create({
  content: {gap: 4},
  bytes: {flex: 1},
});
