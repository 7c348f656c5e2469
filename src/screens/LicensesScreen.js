import {FlatList, StyleSheet} from 'react-native';
import ListCardItem from '../components/base/ListCardItem';
import ListRow from '../components/base/ListRow';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import licenses from '../constants/licenses.json';
import {ROUTES} from '../constants/routes';
import {GAP} from '../constants/theme';

export default function LicensesScreen({navigation}) {
  const {packages} = licenses;

  function renderPackage({item: {name, version, license}, index}) {
    return (
      <ListCardItem
        isFirst={index === 0}
        isLast={index === packages.length - 1}>
        <ListRow
          title={name}
          caption={`版本 ${version} · ${license}`}
          onPress={() =>
            navigation.navigate(ROUTES.licenseText, {packageIndex: index})
          }
        />
      </ListCardItem>
    );
  }

  return (
    <ScreenLayout isScrollable={false}>
      <FlatList
        data={packages}
        keyExtractor={({name, version}) => `${name}@${version}`}
        renderItem={renderPackage}
        ListHeaderComponent={
          <SectionLabel>橙签使用了以下开源软件</SectionLabel>
        }
        ListHeaderComponentStyle={styles.header}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: {marginBottom: GAP},
});
