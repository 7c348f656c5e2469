import AppCard from '../base/AppCard';
import AppIcon from '../base/AppIcon';
import BrandOrb from '../base/BrandOrb';
import IconLine from '../base/IconLine';
import StatusMessage from '../base/StatusMessage';

export default function MemberBenefits() {
  return (
    <>
      <StatusMessage
        illustration={
          <BrandOrb size={124}>
            <AppIcon name="crown-outline" size={36} color="onBrand" />
          </BrandOrb>
        }
        title="橙签会员"
        description="扫描、保存和二维码始终免费，没有广告"
      />
      <AppCard>
        <IconLine icon="pencil-outline" text="写入 10 种记录，写后自动校验" />
        <IconLine icon="layers-triple-outline" text="批量写入，自动编号" />
        <IconLine icon="shield-key-outline" text="擦除、锁定、设置与移除密码" />
      </AppCard>
    </>
  );
}
