import uuid from 'react-native-uuid';
import {ignoreError} from '../utils/errors';
import {addContact} from './contacts';
import {
  deleteExpiredFiles,
  deleteExportedFiles,
  pickFile,
  saveImage,
  shareBackup,
  shareImage,
  sharePdf,
  shareWorkbook,
} from './files';
import {openRecord, openShortcuts} from './links';
import {openAppSettings, openSubscriptionSettings} from './settings';
import {joinWifi, openWifiSettings} from './wifi';

/** Keeps the screen on until the returned function is called. */
function keepScreenAwake(keepAwake) {
  const lockId = uuid.v4();
  // Both calls reject without an Android activity, when there is no screen.
  keepAwake.activateKeepAwakeAsync(lockId).catch(ignoreError);
  return () => {
    keepAwake.deactivateKeepAwake(lockId).catch(ignoreError);
  };
}

/**
 * Returns the app's device calls other than NFC and billing.
 * An asynchronous action resolves to an outcome and never rejects.
 */
export function createActions(libraries) {
  const {clipboard, haptics, keepAwake} = libraries;
  function bindAction(action, failureOutcome = 'failed') {
    return argument => action(libraries, argument).catch(() => failureOutcome);
  }

  return {
    /** 'opened', 'noHandler' or 'blocked'. */
    openRecord: bindAction(openRecord, 'noHandler'),
    /** 'opened' or 'failed'. */
    openShortcuts: bindAction(openShortcuts),
    /** 'opened', 'denied' or 'failed'. */
    addContact: bindAction(addContact),
    /** 'joined', 'alreadyJoined', 'saved', 'exists', 'refused', 'manual' or 'failed'. */
    joinWifi: bindAction(joinWifi),
    /** 'opened' or 'failed'. */
    openWifiSettings: bindAction(openWifiSettings),
    /** 'shared', 'cancelled' or 'failed'. */
    shareImage: bindAction(shareImage),
    /** 'saved', 'denied' or 'failed'. */
    saveImage: bindAction(saveImage),
    /** 'shared', 'cancelled' or 'failed'. */
    shareBackup: bindAction(shareBackup),
    /** 'shared', 'cancelled' or 'failed'. */
    shareWorkbook: bindAction(shareWorkbook),
    /** 'shared', 'cancelled' or 'failed'. */
    sharePdf: bindAction(sharePdf),
    deleteExportedFiles: bindAction(deleteExportedFiles),
    deleteExpiredFiles: bindAction(deleteExpiredFiles),
    /** `outcome` is 'picked' (with `name`, and `bytes` or `text`), 'cancelled', 'fileTooLarge' or 'failed'. */
    pickFile: bindAction(pickFile, {outcome: 'failed'}),
    /** 'opened' or 'failed'. */
    openAppSettings: bindAction(openAppSettings),
    /** 'opened' or 'failed'. */
    openSubscriptionSettings: bindAction(openSubscriptionSettings),
    /** The clipboard's text; '' if it has none or the user refuses access. */
    readClipboard: bindAction(() => clipboard.getString(), ''),
    copyText: text => clipboard.setString(text),
    // The library's notificationSuccess is two pulses and notificationError three.
    signalSuccess: () => haptics.trigger('impactMedium'),
    signalError: () => haptics.trigger('notificationWarning'),
    keepScreenAwake: () => keepScreenAwake(keepAwake),
  };
}
