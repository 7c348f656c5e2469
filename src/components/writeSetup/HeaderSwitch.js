import {truncateText} from '../../utils/text';
import SwitchRow from '../base/SwitchRow';

const MAX_TITLE_LENGTH = 30;

function describeTitles(titles) {
  const quotedTitles = titles.map(
    title => `“${truncateText(title, MAX_TITLE_LENGTH)}”`,
  );
  return titles.length > 0
    ? `已略过表格上方的${quotedTitles.join('')}`
    : undefined;
}

/** Says whether the first row of `table` is a header, and which titles were left out. */
export default function HeaderSwitch({table, hasHeader, onChange}) {
  return (
    <SwitchRow
      isInline
      title="第一行是标题"
      caption={describeTitles(table.titles)}
      value={hasHeader}
      onChange={onChange}
    />
  );
}
