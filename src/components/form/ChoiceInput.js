import SegmentedControl from '../base/SegmentedControl';

export default function ChoiceInput({field, input}) {
  return (
    <SegmentedControl
      label={field.label}
      options={field.options}
      value={input.value}
      onChange={input.onChange}
    />
  );
}
