import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import serveFiles from 'serve-handler';
import { PROJECT_DIRECTORY, runExpoExport } from './runExpoExport';

/** Serves the web export in `siteDirectory` on loopback. Returns `{ url, stopServer }`. */
export const serveExport = async (siteDirectory) => {
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: siteDirectory }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stopServer: () => server.close() };
};

/** Exports the dev entry as a production site, and serves it as `serveExport` does. */
export const startPreviewServer = () => {
  runExpoExport(['dev', '--platform', 'web']);
  return serveExport(path.join(PROJECT_DIRECTORY, 'dev/dist'));
};
