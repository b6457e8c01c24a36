export const PhotoSource = Object.freeze({ CAMERA: 'camera', LIBRARY: 'library' });

export const MAX_PHOTO_SIDE_PX = 2048;
