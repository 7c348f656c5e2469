import {useState} from 'react';
import {StyleSheet} from 'react-native';
import AppButton from '../components/base/AppButton';
import AppCard from '../components/base/AppCard';
import AppText from '../components/base/AppText';
import IconLine from '../components/base/IconLine';
import Row from '../components/base/Row';
import ScreenLayout from '../components/base/ScreenLayout';
import StatusChip from '../components/base/StatusChip';
import StatusMessage from '../components/base/StatusMessage';
import Checkbox from '../components/form/Checkbox';
import NfcSheet from '../components/nfc/NfcSheet';
import {ROUTES} from '../constants/routes';
import {TOOLS} from '../constants/tools';
import useDialog from '../hooks/useDialog';
import useMemberGate from '../hooks/useMemberGate';
import useAttempt from '../hooks/useAttempt';

/** With `expectedUid` in its params, the tool accepts only that tag. */
export default function ToolWarningScreen({navigation, route}) {
  const {operation, expectedUid} = route.params;
  const tool = TOOLS[operation];
  const {icon, warning, points, supportedTags} = tool;
  const {acknowledgement, alternative, dialogs = []} = tool;
  const attempt = useAttempt({onSuccessClose: navigation.goBack});
  const runAsMember = useMemberGate();
  const showDialog = useDialog();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  async function continueTool() {
    for (const dialog of dialogs) {
      if (!(await showDialog(dialog))) {
        return;
      }
    }
    if (tool.passwordFields) {
      navigation.replace(ROUTES.passwordEntry, {operation, expectedUid});
    } else {
      tool.start(attempt, {expectedUid});
    }
  }

  return (
    <ScreenLayout
      footer={
        <>
          {acknowledgement && (
            <Checkbox
              label={acknowledgement}
              color="error"
              isChecked={isAcknowledged}
              onChange={setIsAcknowledged}>
              <AppText style={styles.acknowledgement}>
                {acknowledgement}
              </AppText>
            </Checkbox>
          )}
          <AppButton
            label="继续"
            variant={tool.isDestructive ? 'danger' : 'primary'}
            isDisabled={Boolean(acknowledgement) && !isAcknowledged}
            onPress={() => runAsMember(continueTool)}
          />
        </>
      }>
      <StatusMessage icon={icon} {...warning} />
      <AppCard>
        {points.map(point => (
          <IconLine key={point.text} {...point} />
        ))}
        {alternative && (
          <AppButton
            label={alternative.label}
            variant="tonal"
            isCompact
            onPress={() =>
              navigation.setParams({operation: alternative.operation})
            }
          />
        )}
      </AppCard>
      <AppCard>
        <AppText variant="caption">支持的标签</AppText>
        <Row gap={6} isWrapping>
          {supportedTags.map(label => (
            <StatusChip key={label} label={label} />
          ))}
        </Row>
      </AppCard>
      <NfcSheet attempt={attempt} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  acknowledgement: {flex: 1},
});
