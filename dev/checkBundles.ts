// `npm run check:bundles`: exports the iOS and Android bundles and checks what they contain.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|e2e|benchmarks)\//;

function exportBundles(): void {
  // Hermes ships no bytecode compiler for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    'expo',
    ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    }
  );
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) {
    throw new Error(`${directory} has no source map.`);
  }
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(path.join(directory, mapName), 'utf8')
  );
  if (!sources.includes('/createApp.tsx')) {
    throw new Error(`The sources of ${mapName} are not relative to the repository root.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`
    );
  }
  const megabytes = statSync(path.join(directory, path.basename(mapName, '.map'))).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
