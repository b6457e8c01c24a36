// Registers a mock of the native module of expo-file-system/legacy. Import it before the adapter.
import { File } from 'expo-file-system';

jest.unmock('expo-file-system/legacy');

globalThis.expo.modules.ExponentFileSystem = {
  // Like Android's, it reads to the end of the stream and ignores the reported size.
  copyAsync: async ({ from, to }) => new File(to).write(await new File(from).bytes()),
};
