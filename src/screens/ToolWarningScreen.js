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
import TargetTagCard from '../components/tools/TargetTagCard';
import ToolSheet from '../components/tools/ToolSheet';
import {ROUTES} from '../constants/routes';
import useDialog from '../hooks/useDialog';
import useMemberGate from '../hooks/useMemberGate';
import useTool from '../hooks/useTool';

/** Its params are the ToolParams of src/hooks/useTool.js. */
export default function ToolWarningScreen({navigation, route}) {
  const {expectedUid, tagName} = route.params;
  const {tool, attempt, startTool} = useTool(route.params);
  const {icon, warning, points, supportedTags, supportNote} = tool;
  const {acknowledgement, dialogs = []} = tool;
  // A given tag may have just refused the alternative.
  const alternative = expectedUid === undefined && tool.alternative;
  const runAsMember = useMemberGate();
  const showDialog = useDialog();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  async function continueTool() {
    for (const dialog of dialogs) {
      if (!(await showDialog(dialog))) {
        return;
      }
    }
    if (tool.passwordForm) {
      navigation.replace(ROUTES.passwordEntry, route.params);
    } else {
      startTool();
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
      <TargetTagCard expectedUid={expectedUid} tagName={tagName} />
      <AppCard>
        {points.map(point => (
          <IconLine key={point.text} {...point} />
        ))}
        {alternative && (
          <>
            <IconLine {...alternative.tip} />
            <AppButton
              label={alternative.label}
              variant="tonal"
              isCompact
              onPress={() =>
                navigation.setParams({operation: alternative.operation})
              }
            />
          </>
        )}
      </AppCard>
      <AppCard>
        <AppText variant="caption">支持的标签</AppText>
        <Row gap={6} isWrapping>
          {supportedTags.map(label => (
            <StatusChip key={label} label={label} />
          ))}
        </Row>
        <AppText variant="caption">{supportNote}</AppText>
      </AppCard>
      <ToolSheet attempt={attempt} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  acknowledgement: {flex: 1},
});
