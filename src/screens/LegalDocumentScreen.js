import AppCard from '../components/base/AppCard';
import AppText from '../components/base/AppText';
import ScreenLayout from '../components/base/ScreenLayout';
import {LEGAL_DOCUMENTS} from '../constants/legalDocuments';

export default function LegalDocumentScreen({route}) {
  const {sections} = LEGAL_DOCUMENTS[route.params.documentId];
  return (
    <ScreenLayout>
      {Object.entries(sections).map(([heading, text]) => (
        <AppCard key={heading}>
          <AppText variant="title" role="heading">
            {heading}
          </AppText>
          <AppText color="onSurfaceVariant">{text}</AppText>
        </AppCard>
      ))}
    </ScreenLayout>
  );
}
