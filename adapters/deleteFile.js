/** Deletes the expo-file-system `file`. Unlike `file.delete()`, it accepts a missing file. */
export const deleteFile = (file) => {
  if (file.exists) {
    file.delete();
  }
};
