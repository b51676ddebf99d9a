import TextRecognition from '@react-native-ml-kit/text-recognition';

import type { TextReader } from './text-reader';

/** ML Kit's model is part of the app, so there is nothing to load or release. */
export function openTextReader(): TextReader {
  return {
    async readLines(uri) {
      const { blocks } = await TextRecognition.recognize(uri);
      return blocks.flatMap(({ lines }) => lines.map(({ text }) => text));
    },
    close() {},
  };
}
