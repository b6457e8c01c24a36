import { startPreviewServer } from './startPreviewServer';

/** Starts the preview, passes its URL to the workers, and returns the teardown. */
const setUpPreview = async () => {
  const { url, stopServer } = await startPreviewServer();
  process.env.PREVIEW_URL = url;
  return stopServer;
};

export default setUpPreview;
