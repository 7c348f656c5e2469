import {Fragment} from 'react';
import AppIcon from '../components/base/AppIcon';
import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import StatusChip from '../components/base/StatusChip';
import BatchBanner from '../components/batch/BatchBanner';
import {ROUTES} from '../constants/routes';

const SECTIONS = {
  新标签: [
    {
      icon: 'table-arrow-right',
      title: '按表格写入',
      caption: '每行一个标签，可从 Excel 或 WPS 粘贴',
      routeName: ROUTES.batchTable,
    },
    {
      icon: 'counter',
      color: 'blue',
      title: '按编号写入',
      caption: '内容相同，或只有编号不同',
      routeName: ROUTES.batchCounter,
    },
    {
      icon: 'playlist-plus',
      color: 'indigo',
      title: '连续登记',
      caption: '把已有的标签逐个扫进分组',
      routeName: ROUTES.batchRegister,
      isFree: true,
    },
  ],
  已经在用的标签: [
    {
      icon: 'find-replace',
      color: 'violet',
      title: '批量更新',
      caption: '换网址、换 Wi-Fi 密码、换标签密码',
      routeName: ROUTES.batchSelection,
      params: {mode: 'update'},
    },
    {
      icon: 'clipboard-check-outline',
      color: 'teal',
      title: '巡检',
      caption: '找出被改写或丢失的标签',
      routeName: ROUTES.batchSelection,
      params: {mode: 'inspect'},
      isFree: true,
    },
  ],
};

export default function BatchModesScreen({navigation}) {
  return (
    <ScreenLayout>
      <BatchBanner />
      {Object.entries(SECTIONS).map(([heading, modes]) => (
        <Fragment key={heading}>
          <SectionLabel>{heading}</SectionLabel>
          <ListCard>
            {modes.map(({routeName, params, isFree, ...rowProps}) => (
              <ListRow
                key={rowProps.title}
                {...rowProps}
                trailing={
                  <>
                    {isFree && <StatusChip label="免费" tone="success" />}
                    <AppIcon name="chevron-right" />
                  </>
                }
                onPress={() => navigation.navigate(routeName, params)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </ScreenLayout>
  );
}
