import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../constants/routes';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';
import Notice from '../base/Notice';
import SectionLabel from '../base/SectionLabel';
import RecordComparison from '../tag/RecordComparison';
import {describeContent} from './describeContent';
import SavedTagHeading from './SavedTagHeading';

const SAVED_CHIP = {label: '已保存', icon: 'bookmark-outline'};
const UNCHANGED_CHIP = {label: '内容没有变化', icon: 'check', tone: 'success'};

/** Shows the saved entries of a scanned tag, and how it differs from the first. */
export default function Recognition({snapshot, isUnreadable, savedMatches}) {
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
  const isUnchanged = ({isContentEqual}) => isContentEqual && !isUnreadable;
  const isPasswordRemoved =
    savedTag.passwordScope && !snapshot.passwordScope && !isUnreadable;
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
      {isPasswordRemoved && (
        <Notice icon="shield-off-outline" text="保存时它有密码，现在没有了。" />
      )}
      {!isUnchanged(firstMatch) && (
        <>
          <Notice icon="alert-outline" text="内容和保存时不同" />
          <RecordComparison
            savedRecords={savedTag.records}
            currentRecords={isUnreadable ? null : snapshot.records}
          />
        </>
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
