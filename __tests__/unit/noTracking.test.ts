import { globSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const TRACKERS =
  /ml-?kit|barcode-scann|firebase|admob|mobile-ads|play-services|analytics|amplitude|mixpanel|segment\/|sentry|bugsnag|datadog|posthog|appsflyer|adjust|fbsdk|applovin|onesignal|crashlytics/i;
const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));

test('the lockfile has no ad, analytics or ML Kit package, and no download address', () => {
  expect(Object.keys(packages).filter((name) => TRACKERS.test(name))).toEqual([]);
  expect(Object.keys(packages).filter((name) => packages[name].resolved)).toEqual([]);
});

test('no native build file depends on one', () => {
  const files = globSync([
    'android/**/build.gradle',
    'ios/Podfile',
    'node_modules/{*,@*/*}/{android/build.gradle*,*.podspec}',
  ]);
  const lines = files.flatMap((file) => readFileSync(file, 'utf8').split('\n'));
  const dependencies = lines.filter((line) =>
    /^\s*(implementation|api|pod|\w+\.dependency)\b/.test(line),
  );
  expect(dependencies.join()).toContain('androidx.camera');
  expect(dependencies.filter((line) => TRACKERS.test(line))).toEqual([]);
});
