export const downloadFile = (uri, fileName) => {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
};
