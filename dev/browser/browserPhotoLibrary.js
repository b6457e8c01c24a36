/** The browser's downloads take the role of the photo library. */
export const browserPhotoLibrary = {
  async addPhoto(uri) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = 'rodwatch-photo.jpg';
    link.click();
  },
};
