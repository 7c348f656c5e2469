import {FlatList, StyleSheet} from 'react-native';
import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import licenses from '../constants/licenses.json';

function renderLicense({item: {name, version, license, copyright}}) {
  return (
    <ListCard>
      <ListRow
        title={name}
        caption={[`${version} · ${license}`, copyright]
          .filter(Boolean)
          .join('\n')}
      />
    </ListCard>
  );
}

export default function LicensesScreen() {
  return (
    <ScreenLayout isScrollable={false}>
      <FlatList
        data={licenses}
        keyExtractor={({name, version}) => `${name}@${version}`}
        renderItem={renderLicense}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <SectionLabel>橙签使用了以下开源软件</SectionLabel>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: {gap: 8},
});
