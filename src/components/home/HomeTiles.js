import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {ROUTES} from '../../constants/routes';
import {GAP, SCREEN_PADDING} from '../../constants/theme';
import useServices from '../../hooks/useServices';
import Row from '../base/Row';
import TileButton from '../base/TileButton';

// The row width at which each caption takes one line, at a font scale of 1.
const FULL_LAYOUT_WIDTH = 310;

export default function HomeTiles() {
  const navigation = useNavigation();
  const {membership} = useServices();
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - 2 * SCREEN_PADDING);
  const tileProps = {
    isCompact: width < FULL_LAYOUT_WIDTH * Math.max(1, fontScale),
    style: styles.tile,
  };

  function openComposer() {
    if (membership.isMember()) {
      navigation.navigate(ROUTES.composer);
    } else {
      navigation.navigate(ROUTES.paywall, {isComposerNext: true});
    }
  }

  return (
    <Row
      gap={10}
      style={styles.row}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <TileButton
        icon="pencil-outline"
        title="写入"
        caption="网址、Wi-Fi"
        onPress={openComposer}
        {...tileProps}
      />
      <TileButton
        icon="layers-triple-outline"
        color="teal"
        title="批量"
        caption="表格、巡检"
        onPress={() => navigation.navigate(ROUTES.batchModes)}
        {...tileProps}
      />
      <TileButton
        icon="tools"
        color="indigo"
        title="工具"
        caption="擦除、密码"
        onPress={() => navigation.navigate(ROUTES.tools)}
        {...tileProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'stretch'},
  tile: {paddingHorizontal: GAP},
});
