import {useState} from 'react';
import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import ScreenLayout from '../components/base/ScreenLayout';
import MembershipCard from '../components/membership/MembershipCard';
import ScanGuide from '../components/nfc/ScanGuide';
import {ROUTES} from '../constants/routes';

export default function SettingsScreen({navigation}) {
  const [isGuideVisible, setIsGuideVisible] = useState(false);
  return (
    <ScreenLayout>
      <MembershipCard />
      <ListCard>
        <ListRow
          icon="cellphone-nfc"
          title="扫描指引"
          onPress={() => setIsGuideVisible(true)}
        />
        <ListRow
          icon="help-circle-outline"
          color="violet"
          title="帮助"
          onPress={() => navigation.navigate(ROUTES.help)}
        />
        <ListRow
          icon="history"
          color="sky"
          title="最近操作"
          onPress={() => navigation.navigate(ROUTES.operationLog)}
        />
        <ListRow
          icon="swap-vertical"
          color="teal"
          title="备份与导入"
          onPress={() => navigation.navigate(ROUTES.backup)}
        />
        <ListRow
          icon="information-outline"
          color="slate"
          title="关于橙签"
          onPress={() => navigation.navigate(ROUTES.about)}
        />
      </ListCard>
      <ScanGuide
        isVisible={isGuideVisible}
        onClose={() => setIsGuideVisible(false)}
      />
    </ScreenLayout>
  );
}
