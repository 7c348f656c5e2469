import {StyleSheet} from 'react-native';
import AppButton from '../base/AppButton';
import NumberedStep from '../base/NumberedStep';
import Sheet from '../overlay/Sheet';
import SheetTitle from '../overlay/SheetTitle';
import SensingAreaDiagram from './SensingAreaDiagram';

const STEPS = [
  {title: '保持标签不动', caption: '对准手机背面靠近顶部的位置'},
  {title: '相距约 1 厘米', caption: '远离金属表面，厚手机壳请先取下'},
  {title: '等待振动', caption: '振动之后再移开手机'},
];

export default function ScanGuide({isVisible, onClose}) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      <SheetTitle>这样扫描标签</SheetTitle>
      <SensingAreaDiagram />
      {STEPS.map((step, index) => (
        <NumberedStep key={step.title} number={index + 1} {...step} />
      ))}
      <AppButton label="知道了" onPress={onClose} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: {marginTop: 8},
});
