import appConfig from '../../app.json';
import AppCard from '../components/base/AppCard';
import AppIcon from '../components/base/AppIcon';
import BrandOrb from '../components/base/BrandOrb';
import IconLine from '../components/base/IconLine';
import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import ScreenLayout from '../components/base/ScreenLayout';
import StatusMessage from '../components/base/StatusMessage';
import {LEGAL_DOCUMENTS} from '../constants/legalDocuments';
import {ROUTES} from '../constants/routes';

export default function AboutScreen({navigation}) {
  return (
    <ScreenLayout>
      <StatusMessage
        illustration={
          <BrandOrb size={124}>
            <AppIcon name="nfc-variant" size={36} color="onBrand" />
          </BrandOrb>
        }
        title="橙签"
        description={`版本 ${appConfig.expo.version}`}
      />
      <AppCard>
        <IconLine icon="advertisements-off" text="没有广告" />
        <IconLine icon="account-off-outline" text="不需要账号，不收集数据" />
        <IconLine icon="cellphone-lock" text="所有内容只保存在这部手机上" />
      </AppCard>
      <ListCard>
        {Object.entries(LEGAL_DOCUMENTS).map(([documentId, {title}]) => (
          <ListRow
            key={documentId}
            title={title}
            onPress={() =>
              navigation.navigate(ROUTES.legalDocument, {documentId})
            }
          />
        ))}
        <ListRow
          title="开源许可"
          onPress={() => navigation.navigate(ROUTES.licenses)}
        />
      </ListCard>
    </ScreenLayout>
  );
}
