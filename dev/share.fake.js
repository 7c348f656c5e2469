import {createFileSystem} from './fileSystem.fake';

/**
 * Returns a stand-in for react-native-share. The sheet is dismissed when
 * isPermissionDenied is set. A shared file becomes the picker's pickedFile.
 */
export function createShare(device) {
  const {File} = createFileSystem(device);

  return {
    async open({url, type, failOnCancel = true}) {
      if (device.settings.isPermissionDenied) {
        if (failOnCancel) {
          throw new Error('User did not share');
        }
        return {success: false, dismissedAction: true, message: ''};
      }
      const file = new File(url);
      const pickedFile = {name: file.name, bytes: await file.bytes()};
      device.updateSettings({pickedFile});
      device.recordEvent('share', {filename: file.name, type});
      return {success: true, message: ''};
    },
  };
}
