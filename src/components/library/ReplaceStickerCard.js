import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';

export default function ReplaceStickerCard({onPress}) {
  return (
    <ListCard>
      <ListRow
        icon="swap-horizontal"
        color="slate"
        title="换一张新贴纸"
        caption="名称、分组和内容都不变"
        onPress={onPress}
      />
    </ListCard>
  );
}
