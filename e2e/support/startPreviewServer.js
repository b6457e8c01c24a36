import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import serveFiles from 'serve-handler';
import { PROJECT_DIRECTORY, runExpoExport } from './runExpoExport';

/** Exports the dev entry as a production site and serves it on loopback. Returns `{ url, stopServer }`. */
export const startPreviewServer = async () => {
  runExpoExport(['dev', '--platform', 'web']);
  const siteDirectory = path.join(PROJECT_DIRECTORY, 'dev/dist');
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: siteDirectory }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stopServer: () => server.close() };
};
