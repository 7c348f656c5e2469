import {StyleSheet} from 'react-native';
import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import Row from '../components/base/Row';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import TileButton from '../components/base/TileButton';
import {RECORD_FORM_TILES} from '../constants/recordKinds';
import {ROUTES} from '../constants/routes';

const APP_CAPTIONS = {
  miniProgram: '碰一碰打开小程序',
  androidApp: '指定用哪个应用打开',
};

export default function RecordTypePickerScreen({navigation}) {
  const getTileProps = formKind => {
    const {label, icon, color} = RECORD_FORM_TILES[formKind];
    const onPress = () => navigation.navigate(ROUTES.recordEditor, {formKind});
    return {title: label, icon, color, onPress};
  };
  const contentKinds = Object.keys(RECORD_FORM_TILES).filter(
    formKind => !(formKind in APP_CAPTIONS),
  );

  return (
    <ScreenLayout>
      <Row gap={10} isWrapping style={styles.grid}>
        {contentKinds.map(formKind => (
          <TileButton
            key={formKind}
            {...getTileProps(formKind)}
            style={styles.tile}
          />
        ))}
      </Row>
      <SectionLabel>打开应用</SectionLabel>
      <ListCard>
        {Object.entries(APP_CAPTIONS).map(([formKind, caption]) => (
          <ListRow
            key={formKind}
            {...getTileProps(formKind)}
            caption={caption}
          />
        ))}
      </ListCard>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  tile: {
    flexBasis: '30%',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 4,
    paddingVertical: 18,
  },
});
