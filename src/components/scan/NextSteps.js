import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../constants/routes';
import useMembership from '../../hooks/useMembership';
import AppText from '../base/AppText';
import Notice from '../base/Notice';
import HelpSection from '../help/HelpSection';

/** What to do with a tag that has no records. `state` is its ScanState. */
export default function NextSteps({state}) {
  const navigation = useNavigation();
  const {isMember} = useMembership();
  const isWriteNext = state.mainAction === 'write';
  const moreUsesLink = {
    label: '更多用法',
    onPress: () => navigation.navigate(ROUTES.helpTopic, {topicId: 'uses'}),
  };
  return (
    <>
      {state.notice && <Notice text={state.notice} />}
      <HelpSection
        section={state.nextSteps}
        action={isWriteNext && moreUsesLink}
      />
      {isWriteNext && !isMember && (
        <AppText variant="caption" align="center">
          可以先填好内容，写入时才需要会员
        </AppText>
      )}
    </>
  );
}
