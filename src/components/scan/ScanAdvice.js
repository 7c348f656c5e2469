import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../constants/routes';
import useMembership from '../../hooks/useMembership';
import AppText from '../base/AppText';
import Notice from '../base/Notice';
import HelpSection from '../help/HelpSection';
import ScanMessage from './ScanMessage';

/** Renders the `advice` of `getScanAdvice`: what the tag is, and what to do with it. */
export default function ScanAdvice({advice}) {
  const navigation = useNavigation();
  const {isMember} = useMembership();
  const {message, notice, nextSteps, mainAction} = advice;
  const isWriteNext = mainAction === 'write';
  const moreUsesLink = {
    label: '更多用法',
    onPress: () => navigation.navigate(ROUTES.helpTopic, {topicId: 'uses'}),
  };
  return (
    <>
      <ScanMessage {...message} />
      {notice && <Notice text={notice} />}
      <HelpSection section={nextSteps} action={isWriteNext && moreUsesLink} />
      {isWriteNext && !isMember && (
        <AppText variant="caption" align="center">
          可以先填好内容，写入时才需要会员
        </AppText>
      )}
    </>
  );
}
