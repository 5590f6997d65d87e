// Everything about the phone builds that can be checked without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { EXPO_ENV, ROOT } from './lib/run.js';

const APP_DIR = path.join(ROOT, 'mobile');
const OUTPUT_DIR = path.join(ROOT, '.cache/phone');
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const run = (program, words, ...paths) =>
  execFileSync(program, [...words.split(' '), ...paths], {
    cwd: APP_DIR,
    env: { ...process.env, ...EXPO_ENV },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
const megabytes = (file) => (statSync(file).size / 1e6).toFixed(1);

const { dependencies } = JSON.parse(readFileSync(path.join(APP_DIR, 'package.json'), 'utf8'));
const nativeLibraries = Object.keys(dependencies).filter((name) =>
  readdirSync(path.join(APP_DIR, 'node_modules', name)).includes('android'),
);

rmSync(OUTPUT_DIR, { recursive: true, force: true });
mkdirSync(OUTPUT_DIR, { recursive: true });

for (const platform of ['android', 'ios']) {
  const [bundle, bytecode, generated] = ['.js', '.hbc', ''].map((ending) =>
    path.join(OUTPUT_DIR, platform + ending),
  );
  run(
    'npx',
    `expo export:embed --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output`,
    bundle,
  );
  run(HERMESC, '-O -w -emit-binary -out', bytecode, bundle);

  const link = (command) =>
    JSON.parse(run('npx', `expo-modules-autolinking ${command} --platform ${platform} --json`));
  const linked = [
    ...Object.keys(link('react-native-config').dependencies),
    ...link('resolve').modules.map((each) => each.packageName),
  ];
  assert.deepEqual(
    nativeLibraries.filter((name) => !linked.includes(name)),
    [],
    `Some libraries are not linked on ${platform}`,
  );

  // Codegen reports a broken spec in its output and can still exit with 0.
  assert.doesNotMatch(
    run('npx', `react-native codegen --platform ${platform} --outputPath`, generated),
    /error/i,
  );
  assert.ok(
    readdirSync(generated, { recursive: true }).some((file) => /yamap/i.test(file)),
    'Codegen left out the map',
  );

  console.log(
    `${platform}: ${megabytes(bytecode)} MB of Hermes bytecode, ${nativeLibraries.length} native libraries linked`,
  );
}
