// Runs the sequences of the sync property test against a real server on a database of its own.
// Usage: npm run soak:sync -- [--count 1000] [--seed 1]
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import axios from 'axios';
import fc from 'fast-check';

import { runSequence } from '@/testing/syncSimulation/runSequence';
import { sequenceArbitrary } from '@/testing/syncSimulation/steps';

import {
  findFreeUrl,
  runManageCommand,
  spawnApiServer,
  waitForApiServer,
} from '../../e2e/harness/apiServer';
import { buildDatabaseUrl } from '../../e2e/harness/globalSetup';
import { setTestEnvironment } from '../../e2e/harness/testEnvironment';
import { PYTHON_PATH } from './project';

const SERVER_PROCESS_COUNT = 3;
const WORKERS_PER_SERVER = 2;
const PROGRESS_INTERVAL_COUNT = 50;

const DRAW_JPEG_SCRIPT =
  'import sys; from PIL import Image; Image.new("RGB", (8, 8)).save(sys.stdout.buffer, "JPEG")';

/** Node 20 has no WebSocket client, and sync must be correct without one. */
class UnconnectedSocket {
  close(): void {}
}

const totals = {
  sequenceCount: 0,
  failureCount: 0,
  stepCount: 0,
  requestCount: 0,
  serverErrorCount: 0,
};

const httpAdapter = axios.getAdapter('http');

const network = {
  WebSocket: UnconnectedSocket,
  async adapter(config) {
    totals.requestCount += 1;
    try {
      return await httpAdapter({ ...config, proxy: false });
    } catch (error) {
      if (error.response?.status >= 500) totals.serverErrorCount += 1;
      throw error;
    }
  },
};

/** Workers share the iterator `sequences`, so each sequence runs once. */
async function runWorker(sequences, phoneOptions): Promise<void> {
  for (const [index, steps] of sequences) {
    try {
      await runSequence(steps, network, phoneOptions);
    } catch (error) {
      totals.failureCount += 1;
      console.error(`Sequence ${index} failed: ${error.message}\n${JSON.stringify(steps)}`);
    }
    totals.sequenceCount += 1;
    totals.stepCount += steps.length;
    if (totals.sequenceCount % PROGRESS_INTERVAL_COUNT === 0) console.log(JSON.stringify(totals));
  }
}

async function runSoakTest(sequenceCount: number, seed: number): Promise<void> {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'milktrail-soak-'));
  const environment = {
    webUrl: 'http://127.0.0.1',
    apiUrl: 'http://127.0.0.1',
    databaseUrl: buildDatabaseUrl(),
    mailDirectory: path.join(dataDirectory, 'mail'),
    mediaDirectory: path.join(dataDirectory, 'media'),
  };
  const serverProcesses = [];
  const apiUrls: string[] = [];
  try {
    setTestEnvironment(environment);
    await runManageCommand('prepare_database');
    while (apiUrls.length < SERVER_PROCESS_COUNT) {
      const apiUrl = await findFreeUrl();
      setTestEnvironment({ ...environment, apiUrl });
      serverProcesses.push(spawnApiServer());
      await waitForApiServer();
      apiUrls.push(apiUrl);
    }

    const photoBytes = execFileSync(PYTHON_PATH, ['-c', DRAW_JPEG_SCRIPT]);
    const sequences = fc.sample(sequenceArbitrary, { seed, numRuns: sequenceCount }).entries();
    const workers = apiUrls.flatMap((apiUrl) =>
      Array.from({ length: WORKERS_PER_SERVER }, () =>
        runWorker(sequences, { apiUrl, photoBytes }),
      ),
    );
    await Promise.all(workers);
  } finally {
    for (const serverProcess of serverProcesses) serverProcess.kill('SIGKILL');
    rmSync(dataDirectory, { recursive: true, force: true });
    await runManageCommand('drop_database');
  }

  console.log(
    `${totals.sequenceCount - totals.failureCount} of ${sequenceCount} sequences converged ` +
      `(${totals.stepCount} steps, ${totals.requestCount} requests, ${totals.serverErrorCount} real 5xx)`,
  );
  if (totals.failureCount > 0 || totals.serverErrorCount > 0) process.exitCode = 1;
}

const { values } = parseArgs({
  options: { count: { type: 'string', default: '1000' }, seed: { type: 'string', default: '1' } },
});
void runSoakTest(Number(values.count), Number(values.seed));
