import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { runExpo } from '../dev/node/expo';

const read = (...path: string[]) => readFileSync(join(...path), 'utf8');
const filesIn = (folder: string) => readdirSync(folder, { recursive: true, encoding: 'utf8' });

function checkSocketPatch() {
  const sections = read('patches/react-native-tcp-socket+6.4.7.patch')
    .split(/^\+\+\+ b\//m)
    .slice(1);
  assert.ok(sections.length > 0);
  for (const [file = '', ...lines] of sections.map((section) => section.split('\n'))) {
    const installed = read(file);
    const missing = lines.filter((line) => line.startsWith('+') && !installed.includes(line.slice(1)));
    assert.deepEqual(missing, [], `${file} lacks the socket patch`);
  }
}

async function checkBundles(folder: string) {
  // The bytecode compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo([
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    folder,
    ...bytecode,
  ]);
  const maps = filesIn(folder).filter((file) => file.endsWith('.map'));
  assert.equal(maps.length, 2);
  for (const map of maps) {
    const { sources } = JSON.parse(read(folder, map)) as { sources: string[] };
    const own = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(own.some((source) => source.endsWith('src/platform/prober.ts')));
    assert.deepEqual(
      own.filter((source) => /(^|\/)(dev|test|bench)\//.test(source)),
      [],
      `${map} holds development code`,
    );
  }
}

function checkPermissions(manifest: string) {
  const named = (xml: string, suffix = '') =>
    [...xml.matchAll(new RegExp(`<uses-permission\\s[^>]*?android:name="([^"]+)"${suffix}`, 'g'))].map(
      ([, name]) => name,
    );
  // Gradle merges the libraries' manifests into the app's.
  const { dependencies } = JSON.parse(read('package.json')) as { dependencies: object };
  const libraries = Object.keys(dependencies)
    .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => read(file));
  const removed = named(manifest, '[^>]*tools:node="remove"');
  const kept = new Set(
    [manifest, ...libraries].flatMap((xml) => named(xml)).filter((name) => !removed.includes(name)),
  );
  assert.deepEqual(
    [...kept].sort(),
    ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET', 'VIBRATE'].map(
      (name) => `android.permission.${name}`,
    ),
  );
}

/** Prebuild only writes project files. It runs on a copy, since it also rewrites package.json. */
async function checkNativeProjects(folder: string) {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins'])
    cpSync(name, join(folder, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  await runExpo(['prebuild', folder, '--no-install']);

  const manifest = read(folder, 'android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(manifest, /updates\.ENABLED" android:value="false"/);
  assert.match(
    read(folder, 'android/app/src/main/res/xml/data_extraction_rules.xml'),
    /<device-transfer>\s*<exclude/,
  );
  checkPermissions(manifest);

  const plist = read(folder, 'ios/Portcall/Info.plist');
  assert.match(plist, /NSLocalNetworkUsageDescription<\/key>\s*<string>Portcall connects/);
  assert.deepEqual(plist.match(/\w+UsageDescription/g), ['NSLocalNetworkUsageDescription']);
  assert.match(read(folder, 'ios/Portcall/Supporting/de.lproj/InfoPlist.strings'), /Portcall verbindet/);
  assert.match(read(folder, 'ios/Portcall/AppDelegate.swift'), /isExcludedFromBackup = true/);
}

async function main() {
  const folder = mkdtempSync(join(tmpdir(), 'portcall-'));
  try {
    checkSocketPatch();
    await checkNativeProjects(folder);
    await checkBundles('dist/phone');
    console.log('The socket patch, the generated native projects and both bundles are in order.');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

void main();
