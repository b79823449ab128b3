import { AndroidConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DARK_PALETTE, LIGHT_PALETTE } from '../src/constants/palette';

const PREBUILD_TIMEOUT_MS = 240_000;
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

let projectDirectory: string;

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'acerto-certo-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  function readManifest() {
    return AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
  }

  async function readPermissionNames({ isRemoved }: { isRemoved: boolean }) {
    const permissions = (await readManifest()).manifest['uses-permission'] ?? [];
    return permissions
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'])
      .sort();
  }

  test('disables backup', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes the database from %s', async (mode) => {
    const rules = await XML.parseXMLAsync(
      readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
    );

    expect(rules).toHaveProperty(
      ['data-extraction-rules', mode, 0, 'exclude'],
      expect.arrayContaining([{ $: { domain: 'database', path: '.' } }]),
    );
  });

  test('declares only the permissions for billing and the document photo', async () => {
    expect(await readPermissionNames({ isRemoved: false })).toEqual([
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  test('removes the unused permissions that libraries declare', async () => {
    expect(await readPermissionNames({ isRemoved: true })).toEqual([
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ]);
  });

  test('stays in portrait', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest());

    expect(activity.$).toMatchObject({ 'android:screenOrientation': 'portrait' });
  });

  test.each([
    ['values', LIGHT_PALETTE.primary],
    ['values-night', DARK_PALETTE.primary],
  ])('defines the accent color in %s as %s', (directory, color) => {
    expect(readProjectFile(`android/app/src/main/res/${directory}/colors.xml`)).toContain(
      `<color name="colorAccent">${color}</color>`,
    );
  });

  test('uses the accent color in the app theme', () => {
    expect(readProjectFile('android/app/src/main/res/values/styles.xml')).toContain(
      '<item name="colorAccent">@color/colorAccent</item>',
    );
  });

  test('raises the AsyncStorage database limit', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=100$/m,
    );
  });

  test('offers Portuguese and English as app languages', () => {
    const localesConfig = readProjectFile('android/app/src/main/res/xml/locales_config.xml');

    expect(localesConfig.match(/(?<=android:name=")[^"]+/g)).toEqual(['pt-BR', 'en']);
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readProjectFile('ios/AcertoCerto/Info.plist');

  test('excludes AsyncStorage from backup', () => {
    expect(readInfoPlist()).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  });

  test.each([
    ['UISupportedInterfaceOrientations', false],
    ['UISupportedInterfaceOrientations~ipad', true],
  ])('%s includes landscape: %s', (key, hasLandscape) => {
    const orientations = readInfoPlist().split(`<key>${key}</key>`)[1]?.split('</array>')[0];

    expect(orientations?.includes('Landscape')).toBe(hasLandscape);
  });

  test('declares only the camera, the photos and the development launcher', () => {
    // expo-dev-launcher strips its local network key from a release build.
    expect(
      readInfoPlist()
        .match(/NS\w+UsageDescription/g)
        ?.sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'explains %s in Portuguese by default',
    (key) => {
      expect(readInfoPlist()).toMatch(new RegExp(`${key}</key>\\s*<string>[^<]*termo de rescisão`));
    },
  );

  test('translates the permission texts to English', () => {
    expect(readProjectFile('ios/AcertoCerto/Supporting/en.lproj/InfoPlist.strings')).toMatch(
      /NSCameraUsageDescription"? = "The camera/,
    );
  });
});
