import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../constants/routes';
import {getInspectionResult} from '../../nfc/inspection';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';
import Notice from '../base/Notice';
import SectionLabel from '../base/SectionLabel';
import RemedyLink from '../remedy/RemedyLink';
import RecordComparison from '../tag/RecordComparison';
import {describeContent} from './describeContent';
import SavedTagHeading from './SavedTagHeading';

const SAVED_CHIP = {label: '已保存', icon: 'bookmark-outline'};
const UNCHANGED_CHIP = {label: '内容没有变化', icon: 'check', tone: 'success'};

/** Shows the saved entries of a scanned tag, and how it differs from the first. */
export default function Recognition({scan, savedMatches}) {
  const navigation = useNavigation();
  const {matches, error} = savedMatches;
  if (error) {
    return <Notice text="没能与已保存的标签比对。" />;
  }
  if (matches.length === 0) {
    return null;
  }

  const [firstMatch, ...otherMatches] = matches;
  const {savedTag} = firstMatch;
  const isUnchanged = ({isContentEqual}) => isContentEqual && !scan.problem;
  const result = getInspectionResult(scan, savedTag);
  const openDetail = ({id}) => navigation.navigate(ROUTES.savedDetail, {id});

  return (
    <>
      <SavedTagHeading
        savedTag={savedTag}
        chips={[
          !savedTag.groupId && SAVED_CHIP,
          isUnchanged(firstMatch) && UNCHANGED_CHIP,
        ]}
        button={{
          label: '查看保存的标签',
          icon: 'chevron-right',
          onPress: () => openDetail(savedTag),
        }}
      />
      {result !== 'intact' && (
        <RemedyLink savedTag={savedTag} result={result} scan={scan} />
      )}
      {!isUnchanged(firstMatch) && (
        <RecordComparison
          savedRecords={savedTag.records}
          currentRecords={scan.problem ? null : scan.snapshot.records}
        />
      )}
      {otherMatches.length > 0 && (
        <>
          <SectionLabel>这个标签还保存为</SectionLabel>
          <ListCard>
            {otherMatches.map(match => {
              const {id, name, groupName} = match.savedTag;
              const {icon, color} = describeContent(match.savedTag);
              const status = isUnchanged(match) ? '内容相同' : '内容不同';
              return (
                <ListRow
                  key={id}
                  icon={icon}
                  color={color}
                  title={name}
                  caption={groupName ? `${groupName} · ${status}` : status}
                  onPress={() => openDetail(match.savedTag)}
                />
              );
            })}
          </ListCard>
        </>
      )}
      <SectionLabel>这次扫描</SectionLabel>
    </>
  );
}
