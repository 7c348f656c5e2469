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
import useGoBack from '../hooks/useGoBack';
import useMemberGate from '../hooks/useMemberGate';
import useAttempt from '../hooks/useAttempt';
import {createEraseJob, createLockJob} from '../nfc/jobs';

const ACKNOWLEDGEMENT = '我已了解锁定后无法恢复';

// The buttons change sides, so a double tap on the first dialog cancels.
const LOCK_DIALOGS = [
  {
    title: '锁定这个标签？',
    description: '请先确认标签上的内容就是你想永久保留的。',
    buttons: [{label: '取消'}, {label: '锁定', value: true, variant: 'danger'}],
  },
  {
    title: '最后确认',
    description: '锁定不可逆。接下来靠近的标签将永远无法修改。',
    buttons: [
      {label: '永久锁定', value: true, variant: 'danger'},
      {label: '再想想'},
    ],
  },
];

export default function ToolWarningScreen({navigation, route}) {
  const {operation} = route.params;
  const {icon, warning, points, supportedTags} = TOOLS[operation];
  const attempt = useAttempt({onSuccessClose: useGoBack()});
  const runAsMember = useMemberGate();
  const showDialog = useDialog();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const isLock = operation === 'lock';

  async function lockTag() {
    for (const dialog of LOCK_DIALOGS) {
      if (!(await showDialog(dialog))) {
        return;
      }
    }
    attempt.startJob(createLockJob());
  }

  function continueTool() {
    if (isLock) {
      lockTag();
    } else if (operation === 'erase') {
      attempt.startJob(createEraseJob());
    } else {
      navigation.replace(ROUTES.passwordEntry, {operation});
    }
  }

  return (
    <ScreenLayout
      footer={
        <>
          {isLock && (
            <Checkbox
              label={ACKNOWLEDGEMENT}
              color="error"
              isChecked={isAcknowledged}
              onChange={setIsAcknowledged}>
              <AppText style={styles.acknowledgement}>
                {ACKNOWLEDGEMENT}
              </AppText>
            </Checkbox>
          )}
          <AppButton
            label="继续"
            variant={isLock || operation === 'erase' ? 'danger' : 'primary'}
            isDisabled={isLock && !isAcknowledged}
            onPress={() => runAsMember(continueTool)}
          />
        </>
      }>
      <StatusMessage icon={icon} {...warning} />
      <AppCard>
        {points.map(point => (
          <IconLine key={point.text} {...point} />
        ))}
        {isLock && (
          <AppButton
            label="改用密码保护"
            variant="tonal"
            isCompact
            onPress={() => navigation.setParams({operation: 'setPwd'})}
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
