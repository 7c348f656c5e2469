import {getFinding} from '../../constants/remedies';
import useRemedies from '../../hooks/useRemedies';
import {formatRelativeDay} from '../../utils/dates';
import AppButton from '../base/AppButton';
import Notice from '../base/Notice';
import ScreenLayout from '../base/ScreenLayout';
import ReplaceStickerCard from '../library/ReplaceStickerCard';
import SavedTagSummaryCard from '../library/SavedTagSummaryCard';
import NewPasswordSheet from '../nfc/NewPasswordSheet';
import NfcSheet from '../nfc/NfcSheet';
import ScanMessage from '../scan/ScanMessage';
import RecordComparison from '../tag/RecordComparison';

function describeHistory({lastIntactAt, updatedAt}, result) {
  if (result === 'intact') {
    return '内容和保护都和保存时一样';
  }
  return lastIntactAt > updatedAt
    ? `${formatRelativeDay(lastIntactAt)}巡检时还是正常的`
    : `保存于${formatRelativeDay(updatedAt)}`;
}

/** What is wrong with the tag of `savedTag`, and its remedies. `scan` is optional. */
export default function FindingView({savedTag, result, scan}) {
  const {actions, writeAttempt, scanAttempt, passwordSheet} = useRemedies(
    savedTag,
    scan,
  );
  const {advice, remedies, ...message} = getFinding(savedTag, result, scan);
  const isCompared = scan && result === 'changed';
  const hasReplaceButton = remedies.some(({action}) => action === 'replace');

  return (
    <ScreenLayout
      footer={remedies.map(({action, ...button}, index) => (
        <AppButton
          key={action}
          variant={index === 0 ? 'primary' : 'neutral'}
          {...button}
          onPress={actions[action]}
        />
      ))}>
      <ScanMessage
        {...message}
        description={describeHistory(savedTag, result)}
      />
      {isCompared ? (
        <RecordComparison
          savedRecords={savedTag.records}
          currentRecords={scan.snapshot.records}
        />
      ) : (
        <SavedTagSummaryCard savedTag={savedTag} />
      )}
      {advice && <Notice text={advice} />}
      {isCompared && !hasReplaceButton && (
        <ReplaceStickerCard onPress={actions.replace} />
      )}
      <NewPasswordSheet {...passwordSheet} />
      <NfcSheet attempt={writeAttempt} />
      <NfcSheet attempt={scanAttempt} />
    </ScreenLayout>
  );
}
