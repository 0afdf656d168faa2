import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { PHOTO_DIRECTORY_NAME } from '../src/constants/photoDirectory';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/images', 'plugins'];
const ANDROID_MAIN = 'android/app/src/main';
const IOS_APP = 'ios/AoLado';

/** docs/release.md explains why each permission is needed. */
const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
];

const EXPECTED_EXCLUSIONS = {
  exclude: [
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
    'device_root',
    'device_file',
    'device_database',
    'device_sharedpref',
  ].map((domain) => ({ $: { domain, path: '.' } })),
};

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type ManifestElement = { $: Record<string, string | undefined> };

let projectDirectory: string;
let appManifest: Manifest;
let application: AndroidConfig.Manifest.ManifestApplication;
let libraryManifests: Manifest[];

function runExpoCommand(binaryName: string, commandArguments: string[]): string {
  const binaryPath = path.join(REPOSITORY_ROOT, 'node_modules/expo/bin', binaryName);
  return execFileSync(process.execPath, [binaryPath, ...commandArguments], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readOutput(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readIosPlist(fileName: string) {
  return plist.parse(readOutput(`${IOS_APP}/${fileName}`));
}

function readXmlResource(reference: string | undefined): Promise<XML.XMLObject> {
  assert.ok(reference, 'the <application> attribute that references the resource is missing');
  return XML.parseXMLAsync(readOutput(`${ANDROID_MAIN}/res/${reference.slice(1)}.xml`));
}

/** Reads the manifests of the Expo modules and React Native libraries that Gradle would link. */
function readLibraryManifests(): Promise<Manifest[]> {
  const runAutolinking = (command: string) =>
    JSON.parse(runExpoCommand('autolinking', [command, '--platform', 'android', '--json']));
  const expoModules: { projects: { sourceDir: string }[] }[] = runAutolinking('resolve').modules;
  const libraries: { platforms: { android: { sourceDir: string } } }[] = Object.values(
    runAutolinking('react-native-config').dependencies,
  );
  const manifestPaths = [
    ...expoModules.flatMap(({ projects }) => projects),
    ...libraries.map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

function getPermissions({ manifest }: Manifest): ManifestElement[] {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
}

function getRemovedNames(elements: ManifestElement[] = []): (string | undefined)[] {
  return elements.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name']);
}

function getMetaData(name: string): string | null {
  return AndroidConfig.Manifest.getMainApplicationMetaDataValue(appManifest, name);
}

before(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'ao-lado-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpoCommand('cli', ['prebuild', '--no-install']);

  appManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, ANDROID_MAIN, 'AndroidManifest.xml'),
  );
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
  libraryManifests = await readLibraryManifests();
});

after(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('Android prebuild', () => {
  it('requests exactly the allowed permissions, library manifests included', () => {
    const removedNames = getRemovedNames(getPermissions(appManifest));
    const requestedNames = [appManifest, ...libraryManifests]
      .flatMap(getPermissions)
      .map(({ $ }) => $['android:name'])
      .filter((name) => !removedNames.includes(name));

    assert.deepEqual([...new Set(requestedNames)].sort(), ALLOWED_ANDROID_PERMISSIONS);
  });

  it('declares no foreground service, library manifests included', () => {
    const foregroundServices = [appManifest, ...libraryManifests]
      .flatMap(({ manifest }) => manifest.application?.[0]?.service ?? [])
      .filter(({ $ }) => 'android:foregroundServiceType' in $);

    assert.deepEqual(foregroundServices, []);
  });

  it('disables backup', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  it('excludes every domain from backup on Android 11 and earlier', async () => {
    assert.deepEqual(await readXmlResource(application.$['android:fullBackupContent']), {
      'full-backup-content': EXPECTED_EXCLUSIONS,
    });
  });

  it('excludes every domain from backup and device transfer on Android 12 and later', async () => {
    assert.deepEqual(await readXmlResource(application.$['android:dataExtractionRules']), {
      'data-extraction-rules': {
        'cloud-backup': [EXPECTED_EXCLUSIONS],
        'device-transfer': [EXPECTED_EXCLUSIONS],
      },
    });
  });

  it('disables FCM auto-initialization', () => {
    assert.equal(getMetaData('firebase_messaging_auto_init_enabled'), 'false');
  });

  it('removes the c2dm permission', () => {
    assert.ok(
      getRemovedNames(getPermissions(appManifest)).includes(
        'com.google.android.c2dm.permission.RECEIVE',
      ),
    );
  });

  it('removes the FCM services and receiver', () => {
    assert.deepEqual(
      [...getRemovedNames(application.service), ...getRemovedNames(application.receiver)],
      [
        'expo.modules.notifications.service.ExpoFirebaseMessagingService',
        'com.google.firebase.messaging.FirebaseMessagingService',
        'com.google.firebase.iid.FirebaseInstanceIdReceiver',
      ],
    );
  });

  it('raises the AsyncStorage size limit to 256 MB', () => {
    assert.match(readOutput('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  });

  it('disables the app switcher screenshot on Android 13 and later', () => {
    assert.match(
      readOutput(`${ANDROID_MAIN}/java/br/app/aolado/MainActivity.kt`),
      /super\.onCreate\(null\).*TIRAMISU\) \{\s+setRecentsScreenshotEnabled\(false\)/s,
    );
  });

  it('disables predictive back, so that React Navigation receives Back', () => {
    assert.equal(application.$['android:enableOnBackInvokedCallback'], 'false');
  });

  it('disables over-the-air updates', () => {
    assert.equal(getMetaData('expo.modules.updates.ENABLED'), 'false');
  });
});

describe('iOS prebuild', () => {
  it('has a usage description for Face ID and the photo library only', () => {
    const usageKeys = Object.keys(readIosPlist('Info.plist')).filter((key) =>
      key.includes('Usage'),
    );

    assert.deepEqual(usageKeys.sort(), [
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('describes the photo library usage in Portuguese', () => {
    assert.match(readIosPlist('Info.plist').NSPhotoLibraryUsageDescription, /fotos que você/);
  });

  it('describes the Face ID usage in Portuguese', () => {
    assert.match(readIosPlist('Info.plist').NSFaceIDUsageDescription, /desbloquear o app/);
  });

  it('declares the scene life cycle, without which iOS 27 asserts at launch', () => {
    const { UISceneConfigurations } = readIosPlist('Info.plist').UIApplicationSceneManifest;

    assert.equal(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
      'EXExpoAppSceneDelegate',
    );
  });

  it('leaves the start of React Native to the scene delegate', () => {
    const appDelegate = readOutput(`${IOS_APP}/AppDelegate.swift`);

    assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(appDelegate, /startReactNative/);
  });

  it('has pt-BR as its development region', () => {
    assert.equal(readIosPlist('Info.plist').CFBundleDevelopmentRegion, 'pt-BR');
  });

  it('declares no background mode', () => {
    assert.equal(readIosPlist('Info.plist').UIBackgroundModes, undefined);
  });

  it('declares no entitlement, aps-environment included', () => {
    assert.deepEqual(Object.keys(readIosPlist('AoLado.entitlements')), []);
  });

  it('excludes AsyncStorage from backup', () => {
    assert.equal(readIosPlist('Info.plist').RCTAsyncStorageExcludeFromBackup, true);
  });

  it('excludes the photo directory from backup before React Native starts', () => {
    const expectedSequence = [
      'didFinishLaunchingWithOptions',
      'documentDirectory',
      `"${PHOTO_DIRECTORY_NAME}"`,
      'createDirectory',
      'isExcludedFromBackup = true',
      'setResourceValues',
      'reactNativeFactory = factory',
    ];

    assert.match(
      readOutput(`${IOS_APP}/AppDelegate.swift`),
      new RegExp(expectedSequence.join('.*'), 's'),
    );
  });

  it('declares no tracking in the privacy manifest', () => {
    assert.equal(readIosPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
  });

  it('declares the anonymous identity and the data of Friends as collected', () => {
    const dataTypes: Record<string, unknown>[] =
      readIosPlist('PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes;

    assert.deepEqual(
      dataTypes.map((dataType) => dataType.NSPrivacyCollectedDataType),
      [
        'NSPrivacyCollectedDataTypeUserID',
        'NSPrivacyCollectedDataTypeOtherDataTypes',
        'NSPrivacyCollectedDataTypeProductInteraction',
        'NSPrivacyCollectedDataTypeContacts',
        'NSPrivacyCollectedDataTypeOtherUserContent',
      ],
    );
  });

  it('disables over-the-air updates', () => {
    assert.equal(readIosPlist('Supporting/Expo.plist').EXUpdatesEnabled, false);
  });
});
