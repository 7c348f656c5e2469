import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

function showToast(type, text, visibilityTime) {
  Toast.show({type, text1: text, visibilityTime});
  AccessibilityInfo.announceForAccessibility(text);
}

export function showSuccessToast(text) {
  showToast('success', text, 2000);
}

export function showErrorToast(text) {
  showToast('error', text, 4000);
}
