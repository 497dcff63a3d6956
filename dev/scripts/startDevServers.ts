import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { DEV_MOBILE_DIRECTORY, EXPO_ENV, MANAGE_SCRIPT_PATH, PYTHON_PATH } from './project';

const API_PORT = process.env.API_PORT ?? '8000';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const PREVIEW_URL = `http://localhost:${EXPO_PORT}`;

const env = {
  ...EXPO_ENV,
  EXPO_PUBLIC_API_PORT: API_PORT,
  PUBLIC_URL: `http://localhost:${API_PORT}`,
  APP_LINK_URL: `${PREVIEW_URL}/auth/verify`,
  PYTHONUNBUFFERED: '1',
  ...process.env,
};

function prepareDatabase(): void {
  if (!existsSync(PYTHON_PATH)) {
    console.error("The server's packages are missing; run: poetry -C apps/server install");
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON_PATH, [MANAGE_SCRIPT_PATH, 'prepare_database'], {
    env,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

function startServers(): void {
  // The API listens on every interface, so that a phone on the same network can reach it.
  const apiArguments = ['serve', '--host', '0.0.0.0', '--port', API_PORT, '--reload'];
  const expoArguments = ['start', '--port', EXPO_PORT, ...process.argv.slice(2)];
  const children = [
    spawn(PYTHON_PATH, [MANAGE_SCRIPT_PATH, ...apiArguments], {
      env,
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
    // Expo gets the terminal for its QR code and shortcuts. It handles Ctrl-C by exiting.
    spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
      env,
      cwd: DEV_MOBILE_DIRECTORY,
      stdio: 'inherit',
    }),
  ];

  const stopChildren = (): void => children.forEach((child) => child.kill());
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  for (const child of children) {
    child.on('exit', (exitCode) => {
      if (exitCode) process.exitCode = exitCode;
      stopChildren();
    });
  }
}

prepareDatabase();
console.log(`Browser preview: ${PREVIEW_URL}`);
console.log('Demo account:    demo@example.com, password milktrail-demo');
startServers();
