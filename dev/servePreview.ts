/**
 * Serves the browser preview with Metro: `/` is the phone frame with its
 * controls and `/app` is the app alone. `--optimized` serves a production-mode
 * bundle and does not watch for changes.
 */
import { readdirSync, readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { loadConfig, runServer } from 'metro';
import { API_PORT, HOST, PREVIEW_PORT } from './settings';

const isOptimized = process.argv.includes('--optimized');
const projectRoot = path.join(__dirname, '..');

const FONT_DIRECTORIES = [
  'src/assets/fonts',
  'node_modules/@react-native-vector-icons/feather/fonts',
];

const PAGE_FILES: Record<string, string> = {
  '/': 'frame.html',
  '/app': 'app.html',
};

/** Font file paths by URL path. */
const fontPaths = new Map(
  FONT_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(projectRoot, directory))
      .filter(fileName => fileName.endsWith('.ttf'))
      .map(fileName => [
        `/fonts/${fileName}`,
        path.join(projectRoot, directory, fileName),
      ]),
  ),
);

const fontFaces = [
  ...[...fontPaths.keys()].map(
    url =>
      `@font-face { font-family: '${path.basename(url, '.ttf')}'; src: url(${url}); }`,
  ),
  // A phone's fallback font takes the weight of the Inter file. A browser's follows `font-weight`, which the app does not set.
  ...['Inter-SemiBold', 'Inter-Bold', 'Inter-ExtraBold'].map(
    family =>
      `@font-face { font-family: '${family}'; src: local('Noto Sans CJK TC Bold'), url(/fonts/NotoSansTC-Bold.ttf); unicode-range: U+3000-9FFF, U+FF00-FFEF; }`,
  ),
];

function renderPage(fileName: string): string {
  return readFileSync(path.join(__dirname, 'preview', fileName), 'utf8')
    .replace('/* {{fontFaces}} */', fontFaces.join('\n'))
    .replace('{{apiUrl}}', `http://${HOST}:${API_PORT}`)
    .replace('{{isDevelopment}}', String(!isOptimized));
}

function serveStaticFile(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const [urlPath] = (request.url ?? '').split('?');
  const fontPath = fontPaths.get(urlPath);
  if (fontPath) {
    response.setHeader('Content-Type', 'font/ttf');
    response.end(readFileSync(fontPath));
  } else if (urlPath in PAGE_FILES) {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(renderPage(PAGE_FILES[urlPath]));
  } else {
    next();
  }
}

async function startServer(): Promise<void> {
  const config = await loadConfig(
    { config: path.join(__dirname, 'metro.config.js'), port: PREVIEW_PORT },
    {},
  );
  await runServer(
    { ...config, reporter: { update: () => undefined } },
    {
      host: HOST,
      watch: !isOptimized,
      unstable_extraMiddleware: [serveStaticFile],
    },
  );
}

startServer();
