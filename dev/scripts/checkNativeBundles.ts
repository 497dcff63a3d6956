import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENV, ROOT_DIRECTORY } from './project';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_SIZE_MB = 7;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/native');

// Source paths start at the repository's root.
const DEV_SOURCE_PATTERN =
  /^\/(dev|e2e|apps\/mobile\/testing)\/|\/node_modules\/(tesseract\.js|react-native-web)\//;
const ENTRY_POINT_PATH = '/apps/mobile/index.tsx';

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: path.join(ROOT_DIRECTORY, 'apps/mobile'),
      env: { ...process.env, ...EXPO_ENV },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function findBundleErrors(platform: Platform): string[] {
  const metadataPath = path.join(OUTPUT_DIRECTORY, 'metadata.json');
  const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sizeMb = statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`);

  const errors = sources
    .filter((source) => DEV_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes(ENTRY_POINT_PATH)) errors.push(`does not list ${ENTRY_POINT_PATH}`);
  if (sizeMb >= MAX_BUNDLE_SIZE_MB) errors.push(`is not under ${MAX_BUNDLE_SIZE_MB} MB`);
  return errors.map((error) => `The ${platform} bundle ${error}`);
}

exportBundles();
const errors = PLATFORMS.flatMap(findBundleErrors);
errors.forEach((error) => console.error(error));
process.exitCode = errors.length > 0 ? 1 : 0;
