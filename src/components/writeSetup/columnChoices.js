import {listFilledCells} from '../../batch/writeSetup';
import {
  collapseWhitespace,
  summarizeLink,
  truncateText,
} from '../../utils/text';
import {isLink} from '../../table';

const SAMPLE_COUNT = 3;
const MAX_CELL_LENGTH = 24;

export const COLUMN_ICON = 'table-column';

/** Returns the text of a cell on one short line. */
export function summarizeCell({text}, maxLength = MAX_CELL_LENGTH) {
  const line = collapseWhitespace(text);
  return isLink(line)
    ? summarizeLink(line, maxLength)
    : truncateText(line, maxLength);
}

/** Returns a ChoiceChip choice for each column of `source`. */
export function createColumnChoices(source, checkedIndex, onSelect) {
  return source.columns.map(({index, title}) => ({
    icon: COLUMN_ICON,
    title,
    caption: listFilledCells(source, index, SAMPLE_COUNT)
      .map(cell => summarizeCell(cell))
      .join('、'),
    numberOfLines: 1,
    isChecked: index === checkedIndex,
    onPress: () => onSelect(index),
  }));
}
