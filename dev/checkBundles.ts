// `npm run check:bundles`: exports the iOS and Android bundles and checks what they contain.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|e2e|benchmarks)\//;
/** 6 MB of code, plus the holiday data. */
const MAX_BYTECODE_BYTES = 6_350_000;
const EXPECTED_FONTS = [
  'Inter_400Regular.ttf',
  'Inter_500Medium.ttf',
  'Inter_600SemiBold.ttf',
  'Inter_700Bold.ttf',
  'MaterialCommunityIcons.ttf',
  // Unused, but every expo-router layout imports it on Android.
  'MaterialSymbols_400Regular.ttf',
];
// Hermes ships no bytecode compiler for Linux on Arm.
const HAS_BYTECODE_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

interface Bundle {
  platform: string;
  byteCount: number;
  sources: string[];
}

function exportBundles(): void {
  const bytecodeFlags = HAS_BYTECODE_COMPILER ? [] : ['--no-bytecode'];
  execFileSync(
    'expo',
    ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    }
  );
}

function readBundle(platform: string): Bundle {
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
  const { size } = statSync(path.join(directory, path.basename(mapName, '.map')));
  return { platform, byteCount: size, sources };
}

function isUnexpectedFont(source: string): boolean {
  return /\.[ot]tf$/.test(source) && !EXPECTED_FONTS.includes(path.basename(source));
}

function checkBundle({ platform, byteCount, sources }: Bundle): void {
  const unexpectedSources = sources.filter(
    (source) => DEVELOPMENT_SOURCE.test(source) || isUnexpectedFont(source)
  );
  if (unexpectedSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain ${unexpectedSources.join(', ')}.`);
  }
  if (HAS_BYTECODE_COMPILER && byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`
    );
  }
  const megabytes = (byteCount / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/`);
}

exportBundles();
PLATFORMS.map(readBundle).forEach(checkBundle);
