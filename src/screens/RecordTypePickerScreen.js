import ScreenLayout from '../components/base/ScreenLayout';
import RecordTypePicker from '../components/record/RecordTypePicker';
import {ROUTES} from '../constants/routes';

export default function RecordTypePickerScreen({navigation}) {
  const openEditor = formKind =>
    navigation.navigate(ROUTES.recordEditor, {
      formKind,
      shouldKeepSelection: true,
    });
  return (
    <ScreenLayout>
      <RecordTypePicker onSelect={openEditor} />
    </ScreenLayout>
  );
}
