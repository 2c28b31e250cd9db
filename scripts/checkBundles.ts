import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 6_000_000;

/** Source maps list modules relative to the project root, with a leading slash. */
const TOOLING_MODULE_PATTERN = /^\/(dev|test|e2e|bench)\//;
const ENTRY_MODULE = '/index.tsx';

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };
type SourceMap = { sources: string[] };

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    },
  );
}

/** Prints the size of the platform's bundle and returns one message per violated rule. */
function checkBundle(platform: Platform): string[] {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson<SourceMap>(`${bundlePath}.map`);
  console.log(`${platform}: ${byteCount} of ${MAX_BYTECODE_BYTES} bytes, ${sources.length} modules`);

  const violations = sources
    .filter((source) => TOOLING_MODULE_PATTERN.test(source))
    .map((source) => `${platform}: the bundle contains the tooling module ${source}`);
  // If the path format changed, TOOLING_MODULE_PATTERN would match nothing and the check would always pass.
  if (!sources.includes(ENTRY_MODULE)) {
    violations.push(`${platform}: the source map does not list the entry module ${ENTRY_MODULE}`);
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    violations.push(`${platform}: the bytecode is ${byteCount} bytes; the maximum is ${MAX_BYTECODE_BYTES}`);
  }
  return violations;
}

exportBundles();
const violations = PLATFORMS.flatMap(checkBundle);
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
