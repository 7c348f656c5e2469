import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import EmptyState from '../components/base/EmptyState';
import ScreenLayout from '../components/base/ScreenLayout';
import BatchBanner from '../components/batch/BatchBanner';
import HomeHeader from '../components/home/HomeHeader';
import HomeTiles from '../components/home/HomeTiles';
import SavedSummary from '../components/home/SavedSummary';
import ScanButton from '../components/home/ScanButton';
import NfcSheet from '../components/nfc/NfcSheet';
import ScanGuide from '../components/nfc/ScanGuide';
import {describeAvailability} from '../constants/nfcFailures';
import {ROUTES} from '../constants/routes';
import useNfcAvailability from '../hooks/useNfcAvailability';
import useServices from '../hooks/useServices';
import useTagScanner from '../hooks/useTagScanner';

export default function HomeScreen({navigation}) {
  const {settings, nfc} = useServices();
  const insets = useSafeAreaInsets();
  const availability = useNfcAvailability();
  const {attempt, scanTag} = useTagScanner();
  const [isGuideSeen, setIsGuideSeen] = useState(true);
  const hasReader = availability !== 'unsupported';

  useEffect(() => {
    settings.isGuideSeen().then(setIsGuideSeen);
  }, [settings]);

  function closeGuide() {
    setIsGuideSeen(true);
    settings.markGuideSeen();
  }

  function renderScanArea() {
    if (availability === 'available') {
      return <ScanButton onPress={scanTag} />;
    }
    const {icon, title, advice} = describeAvailability(availability);
    const action = hasReader
      ? {label: '去打开 NFC', onPress: nfc.openSettings}
      : {
          label: '导入备份',
          onPress: () => navigation.navigate(ROUTES.backup),
        };
    return (
      <EmptyState
        icon={icon}
        tone="warning"
        title={title}
        description={advice}
        action={action}
      />
    );
  }

  return (
    <View style={[styles.fill, {paddingTop: insets.top}]}>
      <ScreenLayout>
        <HomeHeader />
        {renderScanArea()}
        <BatchBanner />
        {hasReader && <HomeTiles />}
        <SavedSummary
          hasReader={hasReader}
          onPress={() => navigation.navigate(ROUTES.savedList)}
        />
      </ScreenLayout>
      <ScanGuide isVisible={hasReader && !isGuideSeen} onClose={closeGuide} />
      <NfcSheet attempt={attempt} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
