import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import AppButton from '../base/AppButton';
import AppText from '../base/AppText';
import Row from '../base/Row';
import Sheet from '../overlay/Sheet';
import SensingAreaDiagram from './SensingAreaDiagram';

const STEPS = [
  {title: '保持标签不动', caption: '对准手机背面靠近顶部的位置'},
  {title: '相距约 1 厘米', caption: '远离金属表面，厚手机壳请先取下'},
  {title: '等待振动', caption: '振动之后再移开手机'},
];

export default function ScanGuide({isVisible, onClose}) {
  const {colors} = useTheme();
  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      <AppText variant="heading" role="heading" align="center">
        这样扫描标签
      </AppText>
      <SensingAreaDiagram />
      {STEPS.map(({title, caption}, index) => (
        <Row key={title}>
          <View
            style={[styles.number, {backgroundColor: colors.primaryContainer}]}>
            <AppText variant="title" color="onPrimaryContainer">
              {index + 1}
            </AppText>
          </View>
          <View style={styles.texts}>
            <AppText variant="title">{title}</AppText>
            <AppText variant="caption">{caption}</AppText>
          </View>
        </Row>
      ))}
      <AppButton label="知道了" onPress={onClose} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 32,
    minHeight: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {flex: 1},
  button: {marginTop: 8},
});
