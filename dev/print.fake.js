import uuid from 'react-native-uuid';
import {createFileSystem} from './fileSystem.fake';

const LETTER_POINTS = {width: 612, height: 792};

/**
 * Returns a stand-in for expo-print. It leaves its file where the library does,
 * but the file holds the HTML instead of a PDF.
 */
export function createPrint(device) {
  const {File, Paths} = createFileSystem(device);
  return {
    async printToFileAsync(options) {
      const {html, width, height} = {...LETTER_POINTS, ...options};
      const file = new File(Paths.cache, `Print/${uuid.v4()}.pdf`);
      file.write(html);
      device.recordEvent('print', {width, height});
      return {uri: file.uri, numberOfPages: 1};
    },
  };
}
