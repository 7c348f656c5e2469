import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTheme} from 'react-native-paper';
import {MODE_LABELS} from '../batch/messages';
import BackButton from '../components/header/BackButton';
import {HELP_TOPICS} from '../constants/helpTopics';
import {LEGAL_DOCUMENTS} from '../constants/legalDocuments';
import {RECORD_FORM_TILES} from '../constants/recordForms';
import {ROUTES} from '../constants/routes';
import {FONTS} from '../constants/theme';
import {TOOLS} from '../constants/tools';
import AboutScreen from './AboutScreen';
import BackupScreen from './BackupScreen';
import BatchCounterScreen from './BatchCounterScreen';
import BatchModesScreen from './BatchModesScreen';
import BatchProgressScreen from './BatchProgressScreen';
import BatchRegisterScreen from './BatchRegisterScreen';
import BatchSelectionScreen from './BatchSelectionScreen';
import BatchTableScreen from './BatchTableScreen';
import BatchUpdatePreviewScreen from './BatchUpdatePreviewScreen';
import BatchUpdateScreen from './BatchUpdateScreen';
import BatchWritePreviewScreen from './BatchWritePreviewScreen';
import ComposerScreen from './ComposerScreen';
import HelpIndexScreen from './HelpIndexScreen';
import HelpTopicScreen from './HelpTopicScreen';
import HomeScreen from './HomeScreen';
import LegalDocumentScreen from './LegalDocumentScreen';
import LicensesScreen from './LicensesScreen';
import LicenseTextScreen from './LicenseTextScreen';
import OperationLogScreen from './OperationLogScreen';
import PasswordEntryScreen from './PasswordEntryScreen';
import PaywallScreen from './PaywallScreen';
import QrCodeScreen from './QrCodeScreen';
import RecordEditorScreen from './RecordEditorScreen';
import RecordTypePickerScreen from './RecordTypePickerScreen';
import RemedyScreen from './RemedyScreen';
import ReplaceStickerScreen from './ReplaceStickerScreen';
import SavedDetailScreen from './SavedDetailScreen';
import SavedListScreen from './SavedListScreen';
import SavedTagEditorScreen from './SavedTagEditorScreen';
import ScanResultScreen from './ScanResultScreen';
import SettingsScreen from './SettingsScreen';
import TagDetailsScreen from './TagDetailsScreen';
import TagEditorScreen from './TagEditorScreen';
import TagRecordEditorScreen from './TagRecordEditorScreen';
import ToolWarningScreen from './ToolWarningScreen';
import ToolsScreen from './ToolsScreen';
import UnknownTagScreen from './UnknownTagScreen';

const Stack = createNativeStackNavigator();

const getToolTitle = ({operation}) => TOOLS[operation].title;

// `title` is a string, or a function of the route's params.
const SCREENS = {
  [ROUTES.home]: {component: HomeScreen, title: '橙签'},
  [ROUTES.scanResult]: {component: ScanResultScreen, title: '扫描结果'},
  [ROUTES.tagDetails]: {component: TagDetailsScreen, title: '技术详情'},
  [ROUTES.qrCode]: {component: QrCodeScreen, title: '二维码'},
  [ROUTES.savedList]: {component: SavedListScreen, title: '已保存'},
  [ROUTES.savedDetail]: {component: SavedDetailScreen, title: '标签详情'},
  [ROUTES.savedTagEditor]: {
    component: SavedTagEditorScreen,
    title: '名称与备注',
  },
  [ROUTES.tagEditor]: {component: TagEditorScreen, title: '编辑标签'},
  [ROUTES.tagRecordEditor]: {
    component: TagRecordEditorScreen,
    title: ({formKind}) => RECORD_FORM_TILES[formKind].label,
  },
  [ROUTES.replaceSticker]: {
    component: ReplaceStickerScreen,
    title: '换一张新贴纸',
  },
  [ROUTES.backup]: {component: BackupScreen, title: '备份与导入'},
  [ROUTES.composer]: {component: ComposerScreen, title: '写入'},
  [ROUTES.recordTypePicker]: {
    component: RecordTypePickerScreen,
    title: '添加记录',
    isModal: true,
  },
  [ROUTES.recordEditor]: {
    component: RecordEditorScreen,
    title: ({formKind, title}) => title ?? RECORD_FORM_TILES[formKind].label,
  },
  [ROUTES.batchModes]: {component: BatchModesScreen, title: '批量'},
  [ROUTES.batchSelection]: {
    component: BatchSelectionScreen,
    title: ({mode}) => MODE_LABELS[mode].title,
  },
  [ROUTES.batchUpdate]: {component: BatchUpdateScreen, title: '批量更新'},
  [ROUTES.batchUpdatePreview]: {
    component: BatchUpdatePreviewScreen,
    title: '预览',
  },
  [ROUTES.batchRegister]: {component: BatchRegisterScreen, title: '连续登记'},
  [ROUTES.batchTable]: {component: BatchTableScreen, title: '按表格写入'},
  [ROUTES.batchCounter]: {component: BatchCounterScreen, title: '按编号写入'},
  [ROUTES.batchWritePreview]: {
    component: BatchWritePreviewScreen,
    title: '预览',
  },
  [ROUTES.batchProgress]: {component: BatchProgressScreen, title: '批量'},
  [ROUTES.remedy]: {component: RemedyScreen, title: ({tagName}) => tagName},
  [ROUTES.unknownTag]: {component: UnknownTagScreen, title: '陌生标签'},
  [ROUTES.tools]: {component: ToolsScreen, title: '工具'},
  [ROUTES.toolWarning]: {component: ToolWarningScreen, title: getToolTitle},
  [ROUTES.passwordEntry]: {component: PasswordEntryScreen, title: getToolTitle},
  [ROUTES.paywall]: {component: PaywallScreen, title: '', isModal: true},
  [ROUTES.help]: {component: HelpIndexScreen, title: '帮助'},
  [ROUTES.helpTopic]: {
    component: HelpTopicScreen,
    title: ({topicId}) => HELP_TOPICS[topicId].title,
  },
  [ROUTES.settings]: {component: SettingsScreen, title: '设置'},
  [ROUTES.operationLog]: {component: OperationLogScreen, title: '最近操作'},
  [ROUTES.about]: {component: AboutScreen, title: '关于橙签'},
  [ROUTES.legalDocument]: {
    component: LegalDocumentScreen,
    title: ({documentId}) => LEGAL_DOCUMENTS[documentId].title,
  },
  [ROUTES.licenses]: {component: LicensesScreen, title: '开源许可'},
  [ROUTES.licenseText]: {component: LicenseTextScreen, title: '许可全文'},
};

function getScreenOptions({route}) {
  const {title, isModal} = SCREENS[route.name];
  return {
    title: typeof title === 'function' ? title(route.params) : title,
    headerShown: route.name !== ROUTES.home,
    headerTitleAlign: 'center',
    headerTitleStyle: FONTS.header,
    headerShadowVisible: false,
    headerBackVisible: false,
    // A native modal presentation would cover the app's sheets and toasts.
    animation: isModal ? 'slide_from_bottom' : 'default',
    headerLeft: () => <BackButton isModal={isModal} />,
  };
}

export default function AppNavigator() {
  const theme = useTheme();
  return (
    <NavigationContainer theme={theme.navigation}>
      <Stack.Navigator screenOptions={getScreenOptions}>
        {Object.entries(SCREENS).map(([name, {component}]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
