import {RECORD_FORM_TILES} from '../../constants/recordForms';
import {getRecordTitle} from '../../constants/recordKinds';
import AppButton from '../base/AppButton';
import AppCard from '../base/AppCard';
import Notice from '../base/Notice';
import {findLinkProblem} from './draftEntries';

const MAX_BUTTON_TITLE_LENGTH = 18;

function describeProblem({reason, links}, entries, {onMoveFirst, onDeselect}) {
  const [link] = links;
  const {label} = RECORD_FORM_TILES[link.formKind];
  const deselectOthers = (keptEntry, candidates) =>
    onDeselect(candidates.filter(entry => entry !== keptEntry));

  if (reason === 'several') {
    return {
      text: `要写入 ${links.length} 个链接或号码，但手机只会打开排在最前的那个。`,
      remedies: [links.at(-1), link].map(entry => ({
        label: `只留 ${getRecordTitle(entry.draft, MAX_BUTTON_TITLE_LENGTH)}`,
        onPress: () => deselectOthers(entry, links),
      })),
    };
  }
  if (reason === 'notFirst') {
    return {
      text: `${label}不在最前，安卓手机不会打开它。`,
      remedies: [
        {label: `把${label}移到最前`, onPress: () => onMoveFirst(link)},
      ],
    };
  }
  return {
    text: `安卓手机会先处理 Wi-Fi，不会打开${label}。`,
    remedies: [
      {label: `只写入${label}`, onPress: () => deselectOthers(link, entries)},
    ],
  };
}

/** Says when a phone would not open a link among `entries`, and offers the fix. */
export default function LinkWarning({entries, ...handlers}) {
  const problem = findLinkProblem(entries);
  if (!problem) {
    return null;
  }
  const {text, remedies} = describeProblem(problem, entries, handlers);
  return (
    <AppCard>
      <Notice text={text} />
      {remedies.map((remedy, index) => (
        <AppButton
          key={index}
          variant={index === 0 ? 'tonal' : 'neutral'}
          isCompact
          {...remedy}
        />
      ))}
    </AppCard>
  );
}
