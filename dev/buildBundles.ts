/** `npm run build:bundles`: builds both release bundles, checks their contents and compiles them with hermesc. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import accounts from './accounts.json';

const OUTPUT_DIRECTORY = 'build';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e|benchmarks|node_modules\/(react-native-web|react-dom))\/|^package\.json$/;

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function findForbiddenContent(bundlePath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const bundle = readFileSync(bundlePath, 'utf8');
  return [
    ...sourceMap.sources
      .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
      .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source)),
    ...accounts
      .flatMap(({ account, password }) => [account, password])
      .filter(loginText => bundle.includes(loginText)),
  ];
}

function buildBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const forbiddenContent = findForbiddenContent(bundlePath);
  if (forbiddenContent.length > 0) {
    throw new Error(
      `${bundlePath} contains development-only content: ${forbiddenContent.join(', ')}`,
    );
  }

  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${bytecodePath}: ${megabytes} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(buildBundle);
