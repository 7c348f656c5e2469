import ScreenLayout from '../components/base/ScreenLayout';
import RecordTypePicker from '../components/record/RecordTypePicker';
import {ROUTES} from '../constants/routes';

const COMPOSER_PARAMS = {
  editorRoute: ROUTES.recordEditor,
  editorParams: {shouldKeepSelection: true},
};

/** Opens `editorRoute` with `editorParams` and the chosen `formKind`. */
export default function RecordTypePickerScreen({navigation, route}) {
  const {editorRoute, editorParams} = route.params ?? COMPOSER_PARAMS;
  const openEditor = formKind =>
    navigation.navigate(editorRoute, {...editorParams, formKind});
  return (
    <ScreenLayout>
      <RecordTypePicker onSelect={openEditor} />
    </ScreenLayout>
  );
}
