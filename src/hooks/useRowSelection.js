import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Holds the ids of the rows that are selected in a list. While `isActive`, going
 * back ends the selection instead of leaving the screen.
 */
export default function useRowSelection() {
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState(null);
  const isActive = selectedIds !== null;
  const endSelection = () => setSelectedIds(null);

  usePreventRemove(isActive, ({data: {action}}) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? endSelection()
      : navigation.dispatch(action),
  );

  /** Selects or deselects `ids`, and starts the selection if necessary. */
  function setSelected(ids, isSelected) {
    setSelectedIds(previousIds => {
      const nextIds = new Set(previousIds);
      ids.forEach(id => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
      return nextIds;
    });
  }

  return {
    isActive,
    selectedIds: selectedIds ?? new Set(),
    setSelected,
    startSelection: () => setSelectedIds(new Set()),
    endSelection,
  };
}
