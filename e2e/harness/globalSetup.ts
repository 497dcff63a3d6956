import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreeUrl, runManageCommand, spawnApiServer, waitForApiServer } from './apiServer';
import { listenOnFreePort } from './network';
import { setTestEnvironment } from './testEnvironment';
import { createWebServer, exportWebBuild } from './webBuild';

/** A database name of this run's own, on the PostgreSQL server that `DATABASE_URL` names. */
export function buildDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432');
  url.pathname = `milktrail_e2e_${randomBytes(4).toString('hex')}`;
  return url.toString();
}

export default async function startTestServers() {
  await exportWebBuild();

  const webServer = createWebServer();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'milktrail-e2e-'));
  setTestEnvironment({
    webUrl: await listenOnFreePort(webServer),
    apiUrl: await findFreeUrl(),
    databaseUrl: buildDatabaseUrl(),
    mailDirectory: path.join(dataDirectory, 'mail'),
    mediaDirectory: path.join(dataDirectory, 'media'),
  });

  let apiProcess;
  async function stopTestServers() {
    webServer.close();
    apiProcess?.kill('SIGKILL');
    rmSync(dataDirectory, { recursive: true, force: true });
    await runManageCommand('drop_database');
  }

  try {
    await runManageCommand('prepare_database');
    apiProcess = spawnApiServer();
    await waitForApiServer();
  } catch (error) {
    await stopTestServers();
    throw error;
  }
  return stopTestServers;
}
