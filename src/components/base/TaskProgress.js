import AppText from './AppText';
import SegmentedBar from './SegmentedBar';

/** A running task's `label` above its bar. `fraction` is from 0 to 1. */
export default function TaskProgress({label, fraction}) {
  return (
    <>
      <AppText variant="title">{`${label} ${Math.round(fraction * 100)}%`}</AppText>
      <SegmentedBar
        label={label}
        total={1}
        segments={[{size: fraction, color: 'brand'}]}
      />
    </>
  );
}
