import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/mobile');

/** Lets Expo's commands run without internet access. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'apps/server/.venv/bin/python');
export const MANAGE_SCRIPT_PATH = path.join(ROOT_DIRECTORY, 'dev/server/manage.py');
