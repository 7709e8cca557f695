import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { AndroidConfig } from 'expo/config-plugins';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

let projectDirectory;

async function runExpoTool(name, ...args) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve(`expo/bin/${name}`), ...args],
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return stdout;
}

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Returns the property list without whitespace between its elements. */
function readPropertyList(fileName) {
  return readGeneratedFile(`ios/Sumdeck/${fileName}`).replace(/>\s+</g, '><');
}

async function readManifest(sourceSet) {
  const manifestPath = path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

/** Applies the manifests' `uses-permission` elements from the lowest priority to the highest. */
async function getPermissions(sourceSets) {
  const permissions = new Set();
  for (const manifest of await Promise.all(sourceSets.map(readManifest))) {
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

// Prebuild only writes files, from the template inside the expo package: it needs no SDK and no network.
beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'sumdeck-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  await runExpoTool('cli', 'prebuild', '--no-install', '--template', './node_modules/expo/template.tgz');
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('the release manifests request only exact alarms and vibration', async () => {
    expect(await getPermissions(['main', 'release'])).toEqual([
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('a debug build keeps INTERNET for Metro', async () => {
    expect(await getPermissions(['main', 'debug'])).toContain('android.permission.INTERNET');
  });

  test('the application disables backup and refers to the extraction rules', async () => {
    const [application] = (await readManifest('main')).application;
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('the %s rules exclude the database', (section) => {
    const rules = readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    const [sectionText] = rules.match(new RegExp(`<${section}>.*</${section}>`, 's'));
    expect(sectionText).toContain('<exclude domain="database" path="."/>');
  });

  test('AsyncStorage holds 100 MB', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=100$/m);
  });

  test('the layout stays left-to-right', () => {
    const strings = readGeneratedFile('android/app/src/main/res/values/strings.xml');
    expect(strings).toMatch(/name="ExpoLocalization_supportsRTL"[^>]*>false</);
  });

  test('notifications have their own icon', async () => {
    const [application] = (await readManifest('main')).application;
    expect(application['meta-data'].map(({ $ }) => $)).toContainEqual({
      'android:name': 'expo.modules.notifications.default_notification_icon',
      'android:resource': '@drawable/notification_icon',
    });
  });

  test('the adaptive icon has a monochrome layer', () => {
    const icon = readGeneratedFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');
    expect(icon).toContain('<monochrome');
  });
});

describe('iOS', () => {
  test('the app has no entitlements', () => {
    expect(readPropertyList('Sumdeck.entitlements')).toContain('<plist version="1.0"><dict/></plist>');
  });

  test('AsyncStorage is excluded from backup', () => {
    expect(readPropertyList('Info.plist')).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });

  test('the layout stays left-to-right', () => {
    expect(readPropertyList('Info.plist')).toContain('<key>ExpoLocalization_supportsRTL</key><false/>');
  });

  test('the privacy manifest declares no tracking', () => {
    expect(readPropertyList('PrivacyInfo.xcprivacy')).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  test('the privacy manifest declares no collected data', () => {
    expect(readPropertyList('PrivacyInfo.xcprivacy')).toContain(
      '<key>NSPrivacyCollectedDataTypes</key><array/>',
    );
  });

  test('the icon has dark and tinted appearances', () => {
    const { images } = JSON.parse(
      readGeneratedFile('ios/Sumdeck/Images.xcassets/AppIcon.appiconset/Contents.json'),
    );
    expect(images.map(({ appearances }) => appearances?.[0].value)).toEqual([undefined, 'dark', 'tinted']);
  });
});

test.each(['android', 'apple'])('autolinking finds the billing module for %s', async (platform) => {
  const { modules } = JSON.parse(
    await runExpoTool('autolinking', 'resolve', '--platform', platform, '--json'),
  );
  const billingModule = modules.find(({ packageName }) => packageName === 'store-billing');
  expect(JSON.stringify(billingModule)).toContain('StoreBillingModule');
});

test('the route sitemap is off', async () => {
  const { extra } = JSON.parse(await runExpoTool('cli', 'config', '--type', 'public', '--json'));
  expect(extra.router.sitemap).toBe(false);
});
