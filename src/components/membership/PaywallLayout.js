import {useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import AppIcon from '../base/AppIcon';
import AppText from '../base/AppText';
import BrandOrb from '../base/BrandOrb';
import Row from '../base/Row';
import ScreenLayout from '../base/ScreenLayout';
import StatusMessage from '../base/StatusMessage';
import MemberBenefits from './MemberBenefits';
import RenewalTerms from './RenewalTerms';

// What the heading, the benefits, both plans and the footer need together.
const FULL_LAYOUT_HEIGHT = 740;
const TITLE = '橙签会员';
const FREE_FEATURES = '扫描、保存、登记、巡检、导出和打印始终免费';

function renderOrb(size) {
  return (
    <BrandOrb size={size}>
      <AppIcon name="crown-outline" size={size * 0.3} color="onBrand" />
    </BrandOrb>
  );
}

function FullIntroduction() {
  return (
    <>
      <StatusMessage
        illustration={renderOrb(104)}
        title={TITLE}
        description={FREE_FEATURES}
      />
      <MemberBenefits />
    </>
  );
}

function CompactIntroduction() {
  return (
    <Row>
      {renderOrb(68)}
      <View style={styles.fill}>
        <AppText variant="heading" role="heading">
          {TITLE}
        </AppText>
        <AppText variant="caption">写入、批量更新和保护标签</AppText>
      </View>
    </Row>
  );
}

/**
 * Puts the plans, `children`, below the benefits, or above them on a screen
 * that is too short to show both. The renewal terms follow `footer`.
 */
export default function PaywallLayout({footer, children}) {
  const {fontScale} = useWindowDimensions();
  const [height, setHeight] = useState(FULL_LAYOUT_HEIGHT);
  const isCompact = height < FULL_LAYOUT_HEIGHT * Math.max(1, fontScale);
  return (
    <View
      style={styles.fill}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
      <ScreenLayout
        footer={
          footer && (
            <>
              {footer}
              <RenewalTerms />
            </>
          )
        }>
        {isCompact ? <CompactIntroduction /> : <FullIntroduction />}
        {children}
        {isCompact && (
          <>
            <MemberBenefits />
            <AppText variant="caption" align="center">
              {FREE_FEATURES}
            </AppText>
          </>
        )}
      </ScreenLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
