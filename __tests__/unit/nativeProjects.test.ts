import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { afterAll, expect, test } from 'vitest';
import { findProgram } from '../../scripts/installed.js';
import { checkAndroid } from '../../scripts/native/android';
import { checkIos } from '../../scripts/native/ios';

const copy = mkdtempSync(`${tmpdir()}/native-`);
for (const part of ['android', 'ios', 'Gemfile', 'assets'])
  cpSync(part, `${copy}/${part}`, { recursive: true });
afterAll(() => rmSync(copy, { recursive: true }));

const MAIN = 'android/app/src/main';
const XCODE = 'ios/VhsTracker.xcodeproj';
const APP = 'ios/VhsTracker';

const BREAKAGES = [
  ['android/gradle.properties', /(newDsl=false)\s+/, '$1', /gives android.newDsl/],
  ['android/gradle.properties', 'hermesEnabled=true', 'hermesEnabled=ture', /hermesEnabled/],
  ['android/gradle.properties', '# AsyncStorage picks', 'AsyncStorage\n#', /gives AsyncStorage/],
  ['android/gradle/wrapper/gradle-wrapper.properties', '.zip', '.zip # latest', /distributionUrl/],
  ['android/build.gradle', 'ext {', 'ext {{', /build.gradle/],
  ['android/build.gradle', 'kotlinVersion = "2', 'kotlinVersion = "1', /Kotlin is not/],
  ['android/settings.gradle', "':app'", "':app", /settings.gradle/],
  ['android/app/build.gradle', 'versionName', '// versionName', /versionName/],
  ['android/app/build.gradle', 'namespace "org.', 'namespace "com.', /No class/],
  [`${MAIN}/AndroidManifest.xml`, '</activity>', '', /cannot be read/],
  [`${MAIN}/AndroidManifest.xml`, /<uses-permission.*CAMERA.*/, '<!-- $& -->', /CAMERA/],
  [`${MAIN}/res/values/strings.xml`, 'VHS Tracker', 'Tapes & more &x;', /cannot be read/],
  [`${MAIN}/res/values/colors.xml`, '"ink"', '"black"', /@color\/ink/],
  [`${MAIN}/res/values/styles.xml`, '@color/ground', '@color/floor', /@color\/floor/],
  [`${MAIN}/res/values-night/colors.xml`, '</color>', '</colour>', /cannot be read/],
  [`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`, '_foreground', '_front', /_front/],
  [`${APP}/Info.plist`, '</dict>', '', /cannot be read/],
  [`${APP}/Info.plist`, /<key>NSCamera.*\n.*/, '<!-- $& -->', /NSCameraUsageDescription/],
  [`${APP}/Info.plist`, 'VT323-Regular', 'VT323', /VT323.ttf/],
  [`${APP}/PrivacyInfo.xcprivacy`, 'TypeEmailAddress', 'TypeName', /EmailAddress/],
  [`${APP}/LaunchScreen.storyboard`, '</scenes>', '', /cannot be read/],
  [`${APP}/Images.xcassets/AppIcon.appiconset/Contents.json`, 'icon.png', 'x.png', /x.png/],
  [`${XCODE}/project.pbxproj`, 'objects = {', 'objects = (', /cannot be read/],
  [`${XCODE}/project.pbxproj`, /fileRef = ./, 'fileRef = F', /has no object/],
  [`${XCODE}/project.pbxproj`, 'VhsTracker/AppDelegate', 'AppDelegate', /which is missing/],
  [`${XCODE}/project.pbxproj`, 'MARKETING_VERSION = 0', 'MARKETING_VERSION = 9', /out of date/],
  [`${XCODE}/xcshareddata/xcschemes/VhsTracker.xcscheme`, '</Scheme>', '', /cannot be read/],
  ['ios/Podfile', /^end$/m, '', /cannot be read/],
  ['ios/Podfile', '$RNFANo', '# $RNFANo', /DiskSpace/],
  ['Gemfile', "'nkf'", "'nkf", /cannot be read/],
].filter(([file]) => !file.endsWith('.gradle') || findProgram('groovy'));

test.each(BREAKAGES)('the check refuses %s with %s as "%s"', async (file, from, to, reason) => {
  const whole = readFileSync(file, 'utf8');
  writeFileSync(`${copy}/${file}`, whole.replace(from, to));
  const check = async () =>
    file.startsWith('android') ? checkAndroid(`${copy}/android`) : checkIos(`${copy}/ios`);
  const outcome = await check().catch((error) => error.message);
  writeFileSync(`${copy}/${file}`, whole);
  expect(outcome).toMatch(reason);
});
