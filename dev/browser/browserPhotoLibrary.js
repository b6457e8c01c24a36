import { downloadFile } from './downloadFile';

/** The browser's downloads take the role of the photo library. */
export const browserPhotoLibrary = {
  addPhoto: async (uri) => downloadFile(uri, 'rodwatch-photo.jpg'),
};
