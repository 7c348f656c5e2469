import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {LEGAL_DOCUMENTS} from '../../constants/legalDocuments';
import {RENEWAL_TERMS} from '../../constants/plans';
import {ROUTES} from '../../constants/routes';
import useServices from '../../hooks/useServices';
import AppButton from '../base/AppButton';
import AppText from '../base/AppText';
import Row from '../base/Row';

export default function RenewalTerms() {
  const navigation = useNavigation();
  const {platform} = useServices();
  return (
    <View>
      <AppText variant="caption" align="center">
        {RENEWAL_TERMS[platform]}
      </AppText>
      <Row gap={0} justify="center" style={styles.links}>
        {Object.entries(LEGAL_DOCUMENTS).map(([documentId, {title}]) => (
          <AppButton
            key={documentId}
            variant="link"
            label={title}
            onPress={() =>
              navigation.navigate(ROUTES.legalDocument, {documentId})
            }
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {marginTop: -6, marginBottom: -14},
});
