import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import express from 'express';
import waitOn from 'wait-on';

import { MINUTE_MS } from '@domain/time';

import fontPaths from '../../assets/fonts.json';
import { LOOPBACK_HOST, type DevAddresses } from '../addresses';
import type { PreviewSettings } from '../preview/previewSettings';
import { PROJECT_ROOT } from './paths';
import { startBackgroundProcess } from './processes';

const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true';
const BUNDLE_TIMEOUT_MS = 15 * MINUTE_MS;

function getMetroUrl({ host, ports }: DevAddresses): string {
  return `http://${host}:${ports.metro}`;
}

function renderPage(settings: PreviewSettings): string {
  const fontFaces = Object.keys(fontPaths).map(
    family => `@font-face { font-family: '${family}'; src: url('/fonts/${family}.ttf'); }`,
  );
  return readFileSync(path.join(PROJECT_ROOT, 'dev/preview/index.html'), 'utf8').replace(
    '</body>',
    `<style>${fontFaces.join('\n')}</style>
    <script>window.previewSettings = ${JSON.stringify(settings)};</script>
    <script src="${getMetroUrl(settings.addresses)}${BUNDLE_PATH}"></script>
    </body>`,
  );
}

function createPreviewServer(settings: PreviewSettings) {
  const server = express();
  const packagesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  server.get('/', (_request, response) => response.send(renderPage(settings)));
  server.use('/images', express.static(path.join(PROJECT_ROOT, 'assets/images')));
  server.use('/maplibre', express.static(path.join(packagesDirectory, 'maplibre-gl/dist')));
  server.use('/assets', (request, response) =>
    response.redirect(getMetroUrl(settings.addresses) + request.originalUrl),
  );
  for (const [family, fontPath] of Object.entries(fontPaths)) {
    server.get(`/fonts/${family}.ttf`, (_request, response) =>
      response.sendFile(fontPath, { root: packagesDirectory }),
    );
  }
  return server;
}

/** Starts Metro and the preview page. The page is served only once its bundle is built. */
export async function startPreview(
  stateDirectory: string,
  settings: PreviewSettings,
): Promise<void> {
  const { host, ports } = settings.addresses;
  startBackgroundProcess('metro', ['serve', `--host=${host}`, `--port=${ports.metro}`], {
    cwd: PROJECT_ROOT,
    logPath: path.join(stateDirectory, 'metro.log'),
  });
  await waitOn({
    resources: [`http-get://${host}:${ports.metro}${BUNDLE_PATH}`],
    // A build error is shown by the page, and fixing it needs no restart.
    validateStatus: () => true,
    simultaneous: 1,
    timeout: BUNDLE_TIMEOUT_MS,
  });
  await once(createPreviewServer(settings).listen(ports.preview, LOOPBACK_HOST), 'listening');
}
