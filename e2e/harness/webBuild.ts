import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { createReadStream, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import { serveOcrFiles } from '../../dev/mobile/serveOcrFiles';
import { DEV_MOBILE_DIRECTORY, EXPO_ENV, ROOT_DIRECTORY } from '../../dev/scripts/project';

const runCommand = promisify(execFile);

const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/web');
const SOURCE_HASH_PATH = path.join(BUILD_DIRECTORY, 'source-hash.txt');
const SOURCE_PATHSPECS = ['apps/mobile', 'dev/mobile', 'package-lock.json', ':!*.test.*'];

const CONTENT_TYPES = new Map([
  ['.html', 'text/html'],
  ['.js', 'text/javascript'],
  ['.css', 'text/css'],
]);

/** An empty page on the app's origin, from which a test can prepare `localStorage`. */
export const BLANK_PAGE_PATH = '/blank.html';

async function computeSourceHash(): Promise<string> {
  const { stdout } = await runCommand(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard', ...SOURCE_PATHSPECS],
    { cwd: ROOT_DIRECTORY },
  );
  const hash = createHash('sha1');
  for (const fileName of stdout.split('\0').filter(Boolean).sort()) {
    const filePath = path.join(ROOT_DIRECTORY, fileName);
    if (existsSync(filePath)) hash.update(fileName).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Exports the dev entry point for the browser, unless the last export has the same sources. */
export async function exportWebBuild(): Promise<void> {
  const sourceHash = await computeSourceHash();
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return;

  await runCommand(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', BUILD_DIRECTORY],
    { cwd: DEV_MOBILE_DIRECTORY, env: { ...process.env, ...EXPO_ENV } },
  );
  writeFileSync(path.join(BUILD_DIRECTORY, BLANK_PAGE_PATH), '<!doctype html>');
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}

/** Serves the export, with index.html for every route. */
export function createWebServer(): Server {
  return createServer((request, response) => {
    serveOcrFiles(request, response, () => {
      const { pathname } = new URL(request.url ?? '/', 'http://localhost');
      const requestedPath = path.join(BUILD_DIRECTORY, pathname);
      const isFile = path.extname(pathname) !== '' && existsSync(requestedPath);
      const filePath = isFile ? requestedPath : path.join(BUILD_DIRECTORY, 'index.html');
      const contentType = CONTENT_TYPES.get(path.extname(filePath)) ?? 'application/octet-stream';
      response.setHeader('Content-Type', contentType);
      createReadStream(filePath).pipe(response);
    });
  });
}
