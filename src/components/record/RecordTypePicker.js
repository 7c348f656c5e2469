import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {
  RECORD_FORM_GROUPS,
  RECORD_FORM_TILES,
} from '../../constants/recordForms';
import Row from '../base/Row';
import SectionLabel from '../base/SectionLabel';
import TileButton from '../base/TileButton';

/** Every record form, grouped by purpose. Calls `onSelect(formKind)`. */
export default function RecordTypePicker({onSelect}) {
  return RECORD_FORM_GROUPS.map(({title, formKinds}) => (
    <Fragment key={title}>
      <SectionLabel>{title}</SectionLabel>
      <Row gap={10} isWrapping style={styles.grid}>
        {formKinds.map(formKind => {
          const {label, icon, color} = RECORD_FORM_TILES[formKind];
          return (
            <TileButton
              key={formKind}
              title={label}
              icon={icon}
              color={color}
              onPress={() => onSelect(formKind)}
              style={styles.tile}
            />
          );
        })}
      </Row>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  tile: {
    flexBasis: '30%',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 4,
    paddingVertical: 16,
  },
});
