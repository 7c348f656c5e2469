import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {
  RECORD_KINDS,
  getRecordCaption,
  getRecordCopyText,
  getRecordFields,
  getRecordRemarks,
} from '../../constants/recordKinds';
import {ROUTES} from '../../constants/routes';
import useCopyAction from '../../hooks/useCopyAction';
import useRecordAction from '../../hooks/useRecordAction';
import {getQrText} from '../../ndef';
import AppButton from '../base/AppButton';
import AppCard from '../base/AppCard';
import AppIconButton from '../base/AppIconButton';
import AppText from '../base/AppText';
import IconTile from '../base/IconTile';
import Row from '../base/Row';
import RecordField from './RecordField';
import RecordValue from './RecordValue';

export default function RecordCard({record}) {
  const navigation = useNavigation();
  const copyText = useCopyAction();
  const {button, hint} = useRecordAction(record);
  const {label, icon, color} = RECORD_KINDS[record.kind];
  const fields = getRecordFields(record);
  const remarks = [...getRecordRemarks(record), hint].filter(Boolean);
  const textToCopy = record.kind !== 'unknown' && getRecordCopyText(record);
  const hasQrCode = getQrText(record) !== null;

  return (
    <AppCard>
      <Row style={styles.header}>
        <IconTile icon={icon} color={color} />
        <View style={styles.texts}>
          <AppText variant="caption">{getRecordCaption(record)}</AppText>
          <RecordValue record={record} />
        </View>
      </Row>
      {fields.length > 0 && <Divider />}
      {fields.map((field, index) => (
        <RecordField key={index} {...field} />
      ))}
      {remarks.map(remark => (
        <AppText key={remark} variant="caption">
          {remark}
        </AppText>
      ))}
      {Boolean(textToCopy) && (
        <Row gap={8} justify="flex-end" isWrapping>
          {button && (
            <AppButton
              {...button}
              variant="tonal"
              isCompact
              style={styles.mainButton}
            />
          )}
          {hasQrCode && (
            <AppButton
              label="二维码"
              icon="qrcode"
              variant="neutral"
              isCompact
              onPress={() => navigation.navigate(ROUTES.qrCode, {record})}
              style={styles.qrButton}
            />
          )}
          <AppIconButton
            label={`复制${label}`}
            icon="content-copy"
            size={18}
            color="onSurface"
            background="surfaceVariant"
            onPress={() => copyText(textToCopy)}
          />
        </Row>
      )}
    </AppCard>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'flex-start'},
  texts: {flex: 1},
  mainButton: {flexGrow: 6},
  qrButton: {flexGrow: 1},
});
