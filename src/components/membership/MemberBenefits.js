import AppCard from '../base/AppCard';
import IconLine from '../base/IconLine';

export default function MemberBenefits() {
  return (
    <AppCard>
      <IconLine icon="pencil-outline" text="写入和修改标签，写后自动核对" />
      <IconLine icon="table-arrow-right" text="按表格或编号批量写入" />
      <IconLine icon="find-replace" text="批量更新在用的标签，换新贴纸" />
      <IconLine icon="shield-key-outline" text="擦除、锁定、设置与移除密码" />
    </AppCard>
  );
}
