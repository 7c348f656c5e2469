import {ScrollView, StyleSheet, View} from 'react-native';
import {SAMPLE_PASSWORD} from '../sampleTags';
import {
  PASTED_RESTAURANT_TABLE,
  createBusinessCardFile,
  createHotelFile,
} from '../sampleTables';
import {createDeployedTagCommands} from './deployedTags';
import {CAN_DOWNLOAD, downloadFile} from './downloadFile';
import EventLog from './EventLog';
import PanelButton from './PanelButton';
import PanelSection from './PanelSection';
import {PANEL_SETTINGS} from './panelSettings';

const FOREIGN_FILE = {name: 'notes.json', text: '{"notes": []}'};

export default function ControlPanel({phone, settings, onRestart}) {
  const {device, standIns} = phone;
  const {simulator} = standIns.nfcLibrary;

  function changeSetting(name, value) {
    device.updateSettings({[name]: value});
    // The app reads `platform` and the reader's presence once, at launch.
    const isReaderChanged =
      name === 'nfcState' && [value, settings.nfcState].includes('absent');
    if (name === 'platform' || isReaderChanged) {
      onRestart();
    }
  }

  function backgroundAndResumeApp() {
    standIns.appState.setState('background');
    standIns.appState.setState('active');
  }

  const commands = {
    成为会员: () =>
      device.updateSettings({storePurchase: 'active', isPurchaseSynced: true}),
    切到后台再回来: backgroundAndResumeApp,
    重启应用: () => onRestart(),
    重新安装: () => onRestart(phone.uninstallApp),
    '存入 200 个标签': () => onRestart(phone.addSampleTags),
    [`存入在用的桌贴和 Wi-Fi 贴（密码 ${SAMPLE_PASSWORD}）`]: () =>
      onRestart(phone.addDeployedTags),
    ...createDeployedTagCommands(simulator),
    把标签放在手机上: simulator.placeTag,
    拿开标签: simulator.liftTag,
    还原所有标签: simulator.resetTags,
    '复制 40 张餐桌的表格': () =>
      device.updateSettings({clipboardText: PASTED_RESTAURANT_TABLE}),
    '下次选到 15 张名片的表格': async () =>
      device.updateSettings({pickedFile: await createBusinessCardFile()}),
    下次选到多个工作表的表格: async () =>
      device.updateSettings({pickedFile: await createHotelFile()}),
    下次选到别的文件: () => device.updateSettings({pickedFile: FOREIGN_FILE}),
    ...(CAN_DOWNLOAD &&
      settings.pickedFile && {
        下载刚分享的文件: () => downloadFile(settings.pickedFile),
      }),
  };

  return (
    <View style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <PanelSection title="操作">
          {Object.entries(commands).map(([label, onPress]) => (
            <PanelButton key={label} label={label} onPress={onPress} />
          ))}
        </PanelSection>
        {PANEL_SETTINGS.map(({name, title, options}) => (
          <PanelSection key={name} title={title}>
            {options.map(([value, label]) => (
              <PanelButton
                key={label}
                testID={`${name}=${value}`}
                label={label}
                isSelected={settings[name] === value}
                onPress={() => changeSetting(name, value)}
              />
            ))}
          </PanelSection>
        ))}
      </ScrollView>
      <EventLog device={device} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1},
  content: {gap: 12, padding: 14},
});
