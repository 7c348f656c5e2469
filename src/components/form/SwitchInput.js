import SwitchRow from '../base/SwitchRow';

export default function SwitchInput({field, input}) {
  return (
    <SwitchRow
      isInline
      title={field.label}
      value={input.value}
      onChange={input.onChange}
    />
  );
}
