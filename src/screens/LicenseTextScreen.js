import AppCard from '../components/base/AppCard';
import AppText from '../components/base/AppText';
import ScreenLayout from '../components/base/ScreenLayout';
import licenses from '../constants/licenses.json';

export default function LicenseTextScreen({route}) {
  const {name, version, license, copyright, textIndex} =
    licenses.packages[route.params.packageIndex];
  return (
    <ScreenLayout>
      <AppCard>
        <AppText variant="title" role="heading">
          {name}
        </AppText>
        <AppText variant="caption">{`版本 ${version} · ${license}`}</AppText>
        {Boolean(copyright) && <AppText>{copyright}</AppText>}
      </AppCard>
      <AppCard>
        {licenses.texts[textIndex].split('\n\n').map((paragraph, index) => (
          <AppText key={index} variant="caption">
            {paragraph}
          </AppText>
        ))}
      </AppCard>
    </ScreenLayout>
  );
}
