import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {showErrorToast} from '../actions/toast';
import AppButton from '../components/base/AppButton';
import AppCard from '../components/base/AppCard';
import AppText from '../components/base/AppText';
import IconTile from '../components/base/IconTile';
import ScreenLayout from '../components/base/ScreenLayout';
import HelpSection from '../components/help/HelpSection';
import NfcSheet from '../components/nfc/NfcSheet';
import ScanGuide from '../components/nfc/ScanGuide';
import {HELP_TOPICS} from '../constants/helpTopics';
import useHasReader from '../hooks/useHasReader';
import useServices from '../hooks/useServices';
import useTagScanner from '../hooks/useTagScanner';

/** Its param `topicId` is a key of HELP_TOPICS. */
export default function HelpTopicScreen({route}) {
  const {icon, color, summary, sections, action} =
    HELP_TOPICS[route.params.topicId];
  const {actions, platform} = useServices();
  const hasReader = useHasReader();
  const {attempt, scanTag} = useTagScanner();
  const [isGuideVisible, setIsGuideVisible] = useState(false);

  async function openShortcuts() {
    if ((await actions.openShortcuts()) !== 'opened') {
      showErrorToast('没能打开，请先在 App Store 安装“快捷指令”');
    }
  }

  const button = {
    scan: {label: '扫描手上的贴纸', icon: 'nfc-variant', onPress: scanTag},
    showGuide: {label: '查看扫描指引', onPress: () => setIsGuideVisible(true)},
    openShortcuts: platform === 'ios' && {
      label: '打开快捷指令',
      icon: 'open-in-new',
      onPress: openShortcuts,
    },
  }[action];

  return (
    <ScreenLayout footer={hasReader && button && <AppButton {...button} />}>
      <AppCard contentStyle={styles.summary}>
        <IconTile icon={icon} color={color} />
        <AppText style={styles.summaryText}>{summary}</AppText>
      </AppCard>
      {sections.map(section => (
        <HelpSection
          key={section.heading}
          section={section}
          hasReader={hasReader}
        />
      ))}
      <ScanGuide
        isVisible={isGuideVisible}
        onClose={() => setIsGuideVisible(false)}
      />
      <NfcSheet attempt={attempt} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row'},
  summaryText: {flex: 1},
});
