// Compares the native projects with what their libraries' sources need of them.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import app from '../app.json' with { type: 'json' };
import manifest from '../package.json' with { type: 'json' };

const read = (...patterns: string[]): string =>
  globSync(patterns)
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
const captured = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, part]) => part as string);

// Apple rejects an upload that links one of these without its purpose string, used or not.
const PURPOSES = {
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
  NSMicrophoneUsageDescription: /requestRecordPermission|AVAudioRecorder|AVCaptureAudioDataOutput/,
  NSLocationWhenInUseUsageDescription: /CLLocationManager/,
  NSContactsUsageDescription: /CNContactStore/,
  NSMotionUsageDescription: /CMMotionActivityManager|CMPedometer/,
  NSBluetoothAlwaysUsageDescription: /CBCentralManager/,
  NSUserTrackingUsageDescription: /ATTrackingManager/,
};

// The same for the privacy manifest's reasons, and for what the server's tables hold of a user.
const REASONS = {
  UserDefaults: /UserDefaults/,
  FileTimestamp: /[mM]odificationDate|[cC]reationDate/,
  SystemBootTime: /systemUptime|mach_absolute_time/,
  DiskSpace: /[sS]ystemFreeSize|[vV]olumeAvailableCapacity|statv?fs\(/,
  ActiveKeyboards: /activeInputModes/,
};
const COLLECTED = {
  EmailAddress: /\bemail text/,
  UserID: /\busername text/,
  OtherUserContent: /table reviews/,
  Contacts: /table friendships/,
  PurchaseHistory: /price_paid/,
};

function requireDeclared(needs: Record<string, RegExp>, source: string, file: string): void {
  const declared = read(file);
  const needed = Object.keys(needs).filter((name) => needs[name]?.test(source));
  assert.notDeepEqual(needed, [], `No source was read for ${file}`);
  assert.deepEqual(
    needed.filter((name) => !declared.includes(`${name}<`)),
    [],
    `Missing from ${file}`,
  );
}

function checkIos(libraries: string[]): void {
  let source = read(
    ...libraries.map((name) => `node_modules/${name}/{ios,apple}/**/*.{m,mm,swift}`),
  );
  if (read('ios/Podfile').includes('$RNFANoPrivacyAPI'))
    source = source.replace(/#if NO_PRIVACY_API[^]*?#endif/g, '');
  requireDeclared(PURPOSES, source, 'ios/*/Info.plist');
  requireDeclared(REASONS, source, 'ios/*/PrivacyInfo.xcprivacy');
  requireDeclared(COLLECTED, read('server/migrations/*'), 'ios/*/PrivacyInfo.xcprivacy');
  const versions = captured(read('ios/*/project.pbxproj'), /MARKETING_VERSION = (.+);/g);
  assert.deepEqual([...new Set(versions)], [manifest.version]);
}

function checkAndroid(libraries: string[]): void {
  const [kotlin] = captured(read('android/build.gradle'), /kotlinVersion = "(.+)"/g);
  assert(
    read('node_modules/react-native/gradle/libs.versions.toml').includes(`kotlin = "${kotlin}"`),
  );
  for (const name of libraries) {
    const gradle = read(`node_modules/${name}/android/*.gradle`);
    if (!gradle.includes('devtools.ksp') || gradle.includes(`"${kotlin}-`)) continue;
    const prefixes = captured(read('android/gradle.properties'), /^(\w+_)kspVersion=[\d.]+$/gm);
    assert(
      prefixes.some((prefix) => gradle.includes(prefix)),
      `${name} has no KSP for Kotlin ${kotlin}`,
    );
  }

  const declared = read('android/app/src/main/AndroidManifest.xml');
  for (const permission of ['CAMERA', ...captured(read('src/**/*.ts*'), /PERMISSIONS\.(\w+)/g)])
    assert(
      declared.includes(`permission.${permission}" />`),
      `A release cannot ask for ${permission}`,
    );
  assert(read('android/app/build.gradle').includes(`versionName "${manifest.version}"`));
}

export function checkNativeProjects(libraries: string[]): void {
  assert.match(app.serverUrl, /^(https:\/\/.+)?$/, 'serverUrl must be empty, or an HTTPS address');
  checkIos(libraries);
  checkAndroid(libraries);
}
