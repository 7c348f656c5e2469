import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {ROUTES} from '../../constants/routes';
import {RADIUS} from '../../constants/theme';
import AppIconButton from '../base/AppIconButton';
import AppText from '../base/AppText';
import Row from '../base/Row';

const BUTTONS = [
  {label: '帮助', icon: 'help-circle-outline', routeName: ROUTES.help},
  {label: '设置', icon: 'cog-outline', routeName: ROUTES.settings},
];

export default function HomeHeader() {
  const navigation = useNavigation();
  return (
    <Row gap={8} style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="display" role="heading">
          橙签
        </AppText>
        <AppText variant="caption">NFC 标签读写工具</AppText>
      </View>
      {BUTTONS.map(({label, icon, routeName}) => (
        <AppIconButton
          key={routeName}
          label={label}
          icon={icon}
          color="onSurface"
          background="surface"
          onPress={() => navigation.navigate(routeName)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: 12, marginLeft: 4},
  texts: {flex: 1},
  button: {borderRadius: RADIUS.pill},
});
