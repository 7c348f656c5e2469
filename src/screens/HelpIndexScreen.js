import ScreenLayout from '../components/base/ScreenLayout';
import HelpSection from '../components/help/HelpSection';
import {HELP_INDEX} from '../constants/helpTopics';

export default function HelpIndexScreen() {
  return (
    <ScreenLayout>
      {HELP_INDEX.map(section => (
        <HelpSection key={section.heading} section={section} />
      ))}
    </ScreenLayout>
  );
}
