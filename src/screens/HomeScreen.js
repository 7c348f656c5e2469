import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import EmptyState from '../components/base/EmptyState';
import Row from '../components/base/Row';
import ScreenLayout from '../components/base/ScreenLayout';
import TileButton from '../components/base/TileButton';
import BatchBanner from '../components/batch/BatchBanner';
import HomeHeader from '../components/home/HomeHeader';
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
  const {settings, membership, nfc} = useServices();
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

  function openComposer() {
    if (membership.isMember()) {
      navigation.navigate(ROUTES.composer);
    } else {
      navigation.navigate(ROUTES.paywall, {isComposerNext: true});
    }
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
        {hasReader && (
          <Row gap={10} style={styles.tiles}>
            <TileButton
              icon="pencil-outline"
              title="写入"
              caption="网址、Wi-Fi"
              onPress={openComposer}
            />
            <TileButton
              icon="layers-triple-outline"
              color="teal"
              title="批量"
              caption="表格、巡检"
              onPress={() => navigation.navigate(ROUTES.batchModes)}
            />
            <TileButton
              icon="tools"
              color="indigo"
              title="工具"
              caption="擦除、密码"
              onPress={() => navigation.navigate(ROUTES.tools)}
            />
          </Row>
        )}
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
  tiles: {alignItems: 'stretch'},
});
