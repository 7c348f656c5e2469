import HeaderAction from './HeaderAction';
import MenuButton from '../overlay/MenuButton';

export default function HeaderMenu({items}) {
  return (
    <HeaderAction>
      <MenuButton
        label="更多操作"
        icon="dots-horizontal"
        color="onSurface"
        items={items}
      />
    </HeaderAction>
  );
}
