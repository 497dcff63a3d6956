import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { NOW } from '@/testing/factories';

import { MANAGE_SCRIPT_PATH, PYTHON_PATH } from '../../dev/scripts/project';
import { listenOnFreePort } from './network';
import { getTestEnvironment } from './testEnvironment';

const STARTUP_TIMEOUT_MS = 90_000;

// The server's clock starts where the phones' clocks do, so no test depends on the time of day.
const MANAGE_ARGUMENTS = [MANAGE_SCRIPT_PATH, 'run_at', NOW];

function buildServerEnv() {
  const { webUrl, apiUrl, databaseUrl, mailDirectory, mediaDirectory } = getTestEnvironment();
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: apiUrl,
    APP_LINK_URL: `${webUrl}/auth/verify`,
    MAIL_DIRECTORY: mailDirectory,
    MEDIA_DIRECTORY: mediaDirectory,
  };
}

export async function runManageCommand(...commandArguments: string[]): Promise<void> {
  await promisify(execFile)(PYTHON_PATH, [...MANAGE_ARGUMENTS, ...commandArguments], {
    env: buildServerEnv(),
  });
}

export async function findFreeUrl(): Promise<string> {
  const server = createServer();
  const url = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return url;
}

export function spawnApiServer() {
  const { port } = new URL(getTestEnvironment().apiUrl);
  return spawn(PYTHON_PATH, [...MANAGE_ARGUMENTS, 'serve', '--port', port], {
    env: buildServerEnv(),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function waitForApiServer(): Promise<void> {
  await expect(async () => {
    expect((await fetch(`${getTestEnvironment().apiUrl}/health`)).status).toBe(200);
  }).toPass({ timeout: STARTUP_TIMEOUT_MS, intervals: [200] });
}
