import {useState} from 'react';
import SectionLabel from '../base/SectionLabel';
import LinkWarning from '../composer/LinkWarning';
import AddRecordButton from '../record/AddRecordButton';
import RecordTypeSheet from './RecordTypeSheet';

/**
 * What each tag holds: `children` show the `templates`, and `sampleRecords` has
 * the records of each for one tag. `onAdd` receives a form kind.
 */
export default function ContentSection({
  templates,
  sampleRecords,
  onChange,
  onAdd,
  children,
}) {
  const [isPicking, setIsPicking] = useState(false);
  const entries = templates.map((template, index) => ({
    template,
    formKind: template.formKind,
    draft: sampleRecords[index][0],
    drafts: sampleRecords[index],
  }));
  const listOtherTemplates = excludedEntries =>
    entries
      .filter(entry => !excludedEntries.includes(entry))
      .map(({template}) => template);

  return (
    <>
      <SectionLabel>每个标签写什么</SectionLabel>
      {children}
      <LinkWarning
        entries={entries}
        onMoveFirst={entry =>
          onChange([entry.template, ...listOtherTemplates([entry])])
        }
        onDeselect={otherEntries => onChange(listOtherTemplates(otherEntries))}
      />
      <AddRecordButton onPress={() => setIsPicking(true)} />
      <RecordTypeSheet
        isVisible={isPicking}
        onSelect={onAdd}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
