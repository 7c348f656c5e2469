import {createFileSystem} from './fileSystem.fake';

/**
 * Returns a stand-in for react-native-share. The sheet is dismissed when
 * isPermissionDenied is set. A shared file becomes the picker's pickedFile.
 */
export function createShare(device) {
  const {File} = createFileSystem(device);

  function getDataUriFilename({type, filename, useInternalStorage}) {
    if (device.settings.platform === 'ios') {
      return filename;
    }
    if (!useInternalStorage) {
      throw new Error('The file provider excludes the external cache.');
    }
    return `${filename}.${type.split('/')[1]}`;
  }

  return {
    async open(options) {
      const {url, type, failOnCancel = true} = options;
      if (device.settings.isPermissionDenied) {
        if (failOnCancel) {
          throw new Error('User did not share');
        }
        return {success: false, dismissedAction: true, message: ''};
      }
      if (url.startsWith('data:')) {
        const filename = getDataUriFilename(options);
        device.recordEvent('share', {filename, type});
      } else {
        const file = new File(url);
        const pickedFile = {name: file.name, text: await file.text()};
        device.updateSettings({pickedFile});
        device.recordEvent('share', {filename: file.name, type});
      }
      return {success: true, message: ''};
    },
  };
}
