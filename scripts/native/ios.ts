// Compares the iOS project with itself, and with what its libraries' sources need of it.
import assert from 'node:assert/strict';
import { existsSync, globSync } from 'node:fs';
import { dirname } from 'node:path';
import { nativeLibraries } from './libraries';
import { readAll, readJson, readPlist, readRubyFlags, readXcodeObjects, readXml } from './parsers';
import manifest from '../../package.json' with { type: 'json' };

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
  NSPrivacyAccessedAPICategoryUserDefaults: /UserDefaults/,
  NSPrivacyAccessedAPICategoryFileTimestamp: /[mM]odificationDate|[cC]reationDate/,
  NSPrivacyAccessedAPICategorySystemBootTime: /systemUptime|mach_absolute_time/,
  NSPrivacyAccessedAPICategoryDiskSpace: /[sS]ystemFreeSize|[vV]olumeAvailableCapacity|statv?fs\(/,
  NSPrivacyAccessedAPICategoryActiveKeyboards: /activeInputModes/,
};
const COLLECTED = {
  NSPrivacyCollectedDataTypeEmailAddress: /\bemail text/,
  NSPrivacyCollectedDataTypeUserID: /\busername text/,
  NSPrivacyCollectedDataTypeOtherUserContent: /table reviews/,
  NSPrivacyCollectedDataTypeContacts: /table friendships/,
  NSPrivacyCollectedDataTypePurchaseHistory: /price_paid/,
};

interface PrivacyManifest {
  NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPIType: string }[];
  NSPrivacyCollectedDataTypes: { NSPrivacyCollectedDataType: string }[];
}

interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  buildSettings?: { MARKETING_VERSION?: string };
}

function requireDeclared(needs: Record<string, RegExp>, source: string, declared: string[]): void {
  const needed = Object.keys(needs).filter((name) => needs[name]?.test(source));
  assert.notDeepEqual(needed, [], 'No source was read');
  const missing = needed.filter((name) => !declared.includes(name));
  assert.deepEqual(missing, [], `The iOS project does not declare ${missing}`);
}

async function checkDeclarations(project: string): Promise<void> {
  let source = readAll(
    ...nativeLibraries.map((name) => `node_modules/${name}/{ios,apple}/**/*.{m,mm,swift}`),
  );
  if ((await readRubyFlags(`${project}/Podfile`)).includes('$RNFANoPrivacyAPI'))
    source = source.replace(/#if NO_PRIVACY_API[^]*?#endif/g, '');

  const info = readPlist<{ UIAppFonts: string[] }>(`${project}/VhsTracker/Info.plist`);
  requireDeclared(PURPOSES, source, Object.keys(info));
  for (const font of info.UIAppFonts) assert(existsSync(`assets/native/${font}`), `No ${font}`);

  const privacy = readPlist<PrivacyManifest>(`${project}/VhsTracker/PrivacyInfo.xcprivacy`);
  const reasons = privacy.NSPrivacyAccessedAPITypes.map((it) => it.NSPrivacyAccessedAPIType);
  const collected = privacy.NSPrivacyCollectedDataTypes.map((it) => it.NSPrivacyCollectedDataType);
  requireDeclared(REASONS, source, reasons);
  requireDeclared(COLLECTED, readAll('server/migrations/*'), collected);
}

function checkXcodeProject(project: string): void {
  const byId = readXcodeObjects<XcodeObject>(`${project}/VhsTracker.xcodeproj/project.pbxproj`);
  const objects = Object.values(byId);
  const dangling = objects
    .flatMap((object) => Object.values(object).flat())
    .filter((value) => /^[0-9A-F]{24}$/.test(String(value)) && !(value in byId));
  assert.deepEqual(dangling, [], `The Xcode project has no object ${dangling}`);

  // CocoaPods writes the .xcconfig files later.
  for (const { isa, path, sourceTree } of objects)
    if (isa === 'PBXFileReference' && sourceTree === '<group>' && !path?.endsWith('.xcconfig'))
      assert(existsSync(`${project}/${path}`), `The Xcode project names ${path}, which is missing`);

  const versions = objects.flatMap(({ buildSettings }) => buildSettings?.MARKETING_VERSION ?? []);
  assert.deepEqual([...new Set(versions)], [manifest.version], 'MARKETING_VERSION is out of date');
}

function checkResources(project: string): void {
  globSync(`${project}/VhsTracker*/**/*.{storyboard,xcscheme}`).forEach(readXml);
  for (const file of globSync(`${project}/VhsTracker/**/Contents.json`))
    for (const { filename } of readJson<{ images?: { filename: string }[] }>(file).images ?? [])
      assert(existsSync(`${dirname(file)}/${filename}`), `${file} names a missing ${filename}`);
}

export async function checkIos(project: string): Promise<void> {
  checkXcodeProject(project);
  checkResources(project);
  await readRubyFlags(`${project}/../Gemfile`);
  await checkDeclarations(project);
}
