import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {isFieldVisible, isTextField} from '../../forms';
import {PLACEHOLDER} from '../../ndef/placeholder';
import AppButton from '../base/AppButton';
import AppCard from '../base/AppCard';
import Notice from '../base/Notice';
import Row from '../base/Row';
import FormFields from '../form/FormFields';
import PlaceholderButton from './PlaceholderButton';

function getFilledSectionNames({fields, values}) {
  return fields
    .filter(field => field.section && values[field.name] !== field.defaultValue)
    .map(({section}) => section.name);
}

/** Of sections with one label, such as further numbers, only the next is offered. */
function getAddableFields(hiddenFields) {
  const labels = hiddenFields.map(({section}) => section.label);
  return hiddenFields.filter(
    ({section}, index) => labels.indexOf(section.label) === index,
  );
}

/** The fields of `form`, from `useRecordForm`. An empty section is added on demand. */
export default function RecordForm({form}) {
  const {control, values, droppedLabels, isLiteral} = form;
  const [sectionNames, setSectionNames] = useState(() =>
    getFilledSectionNames(form),
  );
  const [focusedName, setFocusedName] = useState();
  const [focusRequest, setFocusRequest] = useState();

  const fields = form.fields.filter(field => isFieldVisible(field, values));
  const isShown = ({section}) =>
    !section || sectionNames.includes(section.name);
  const shownFields = fields.filter(isShown);
  const addableFields = getAddableFields(
    fields.filter(field => !isShown(field)),
  );

  function requestFocus(name) {
    setFocusedName(name);
    setFocusRequest({name, revision: (focusRequest?.revision ?? 0) + 1});
  }

  // A stale request would focus its field whenever that reappears.
  function handleFocus(name) {
    setFocusedName(name);
    setFocusRequest(request => (request?.name === name ? request : undefined));
  }

  function addSection({name, section}) {
    setSectionNames([...sectionNames, section.name]);
    requestFocus(name);
  }

  function appendPlaceholder() {
    const textFields = shownFields.filter(isTextField);
    const {name} =
      textFields.find(field => field.name === focusedName) ?? textFields[0];
    form.setValue(name, values[name] + PLACEHOLDER);
    requestFocus(name);
  }

  return (
    <>
      <AppCard contentStyle={styles.card}>
        <FormFields
          control={control}
          fields={shownFields}
          isLiteral={isLiteral}
          focusRequest={focusRequest}
          onFocusField={handleFocus}
        />
        {addableFields.length > 0 && (
          <Row gap={8} isWrapping>
            {addableFields.map(field => (
              <AppButton
                key={field.section.label}
                variant="neutral"
                isCompact
                icon="plus"
                label={field.section.label}
                accessibilityLabel={`添加${field.section.label}`}
                onPress={() => addSection(field)}
                style={styles.addButton}
              />
            ))}
          </Row>
        )}
      </AppCard>
      {droppedLabels.length > 0 && (
        <Notice text={`这样修改会丢掉：${droppedLabels.join('；')}`} />
      )}
      {!isLiteral && <PlaceholderButton onPress={appendPlaceholder} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 16},
  addButton: {paddingRight: 4},
});
