import {useNavigation} from '@react-navigation/native';
import {getRecordTitle} from '../../constants/recordKinds';
import {ROUTES} from '../../constants/routes';
import useConfirmation from '../../hooks/useConfirmation';
import useServices from '../../hooks/useServices';
import useStorageWrite from '../../hooks/useStorageWrite';
import AppButton from '../base/AppButton';
import ListCard from '../base/ListCard';
import SectionLabel from '../base/SectionLabel';
import DraftRow from './DraftRow';
import TapPreview from './TapPreview';

/** The drafts with their menus and tap preview. `onChange` follows each write. */
export default function DraftList({drafts, selectedDrafts, onChange}) {
  const navigation = useNavigation();
  const repository = useServices().storage.drafts;
  const confirmAction = useConfirmation();
  const runWrite = useStorageWrite();

  const changeDrafts = write => runWrite(() => write().then(onChange));
  const moveDraft = ({id}, index) =>
    changeDrafts(() => repository.move(id, index));
  const editDraft = draft =>
    navigation.navigate(ROUTES.recordEditor, {formKind: draft.kind, draft});
  const showQrCode = record => navigation.navigate(ROUTES.qrCode, {record});

  async function removeDraft(draft) {
    const isConfirmed = await confirmAction({
      title: '删除这条记录？',
      description: getRecordTitle(draft, 40),
      confirmLabel: '删除',
      isDestructive: true,
    });
    if (isConfirmed) {
      changeDrafts(() => repository.remove(draft.id));
    }
  }

  const getMenuItems = (draft, index) => [
    {title: '编辑', icon: 'pencil-outline', onPress: () => editDraft(draft)},
    {title: '二维码', icon: 'qrcode', onPress: () => showQrCode(draft)},
    index > 0 && {
      title: '上移',
      icon: 'arrow-up',
      onPress: () => moveDraft(draft, index - 1),
    },
    index < drafts.length - 1 && {
      title: '下移',
      icon: 'arrow-down',
      onPress: () => moveDraft(draft, index + 1),
    },
    {
      title: '删除',
      icon: 'trash-can-outline',
      color: 'error',
      onPress: () => removeDraft(draft),
    },
  ];

  return (
    <>
      <SectionLabel>按顺序写入已勾选的记录</SectionLabel>
      <ListCard>
        {drafts.map((draft, index) => (
          <DraftRow
            key={draft.id}
            draft={draft}
            menuItems={getMenuItems(draft, index)}
            onEdit={() => editDraft(draft)}
            onSelect={isSelected =>
              changeDrafts(() => repository.setSelected(draft.id, isSelected))
            }
          />
        ))}
      </ListCard>
      <AppButton
        label="添加记录"
        icon="plus"
        variant="tonal"
        onPress={() => navigation.navigate(ROUTES.recordTypePicker)}
      />
      {selectedDrafts.length > 0 && (
        <TapPreview
          records={selectedDrafts}
          onMoveFirst={draft => moveDraft(draft, 0)}
          onShowQrCode={showQrCode}
        />
      )}
    </>
  );
}
