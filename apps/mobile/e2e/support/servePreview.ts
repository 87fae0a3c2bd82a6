import { join } from 'node:path';

/** Serves what `npm run build:preview` made on a free port, in front of the given server. */
export async function servePreview(serverUrl) {
  const { preview } = await import('vite');
  const site = await preview({
    configFile: join(__dirname, '../../dev/preview/vite.config.mts'),
    logLevel: 'silent',
    server: { proxy: { '/api/': { target: serverUrl } } },
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: site.resolvedUrls.local[0], stop: () => site.close() };
}
