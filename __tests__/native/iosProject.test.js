import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { IOS_DIRECTORY, listFiles, readFile, resolvePath } from './support/projectFiles';

const { objects } = xcode.project(resolvePath('ios/VoiceDo.xcodeproj/project.pbxproj')).parseSync()
  .hash.project;

const readPlist = fileName => plist.parse(readFile(`${IOS_DIRECTORY}/${fileName}`));
const listObjects = type => Object.values(objects[type]).filter(value => value.isa === type);
const info = readPlist('Info.plist');

/** Returns the project-relative paths of the files in a build phase. */
function listPhasePaths(phaseType) {
  return listObjects(phaseType)[0].files.map(({ value }) => {
    const { fileRef } = objects.PBXBuildFile[value];
    const group = listObjects('PBXGroup').find(({ children }) =>
      children.some(child => child.value === fileRef),
    );
    return path.posix.join('ios', group.path ?? '', objects.PBXFileReference[fileRef].path);
  });
}

test('the target compiles exactly the source files on disk', () => {
  expect(listPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(
    listFiles(IOS_DIRECTORY, /\.(swift|m)$/),
  );
});

test('the target bundles the assets and the privacy manifest', () => {
  expect(listPhasePaths('PBXResourcesBuildPhase').sort()).toEqual(
    listFiles(IOS_DIRECTORY, /\.(xcassets|xcprivacy)$/),
  );
});

test('both configurations have the bundle id and the entitlements', () => {
  const targetSettings = listObjects('XCBuildConfiguration')
    .map(configuration => configuration.buildSettings)
    .filter(settings => settings.INFOPLIST_FILE);
  const expectedSettings = {
    CODE_SIGN_ENTITLEMENTS: 'VoiceDo/VoiceDo.entitlements',
    PRODUCT_BUNDLE_IDENTIFIER: 'app.voicedo.planner',
  };

  expect(targetSettings).toMatchObject([expectedSettings, expectedSettings]);
});

test('the app is named Voice Do and opens voicedo links', () => {
  expect(info).toMatchObject({
    CFBundleDisplayName: 'Voice Do',
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['voicedo'] }],
  });
});

test('only alarms, the calendar and the microphone have a permission text', () => {
  const entries = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  const sentence = expect.stringMatching(/^Voice Do .+\.$/);

  expect(Object.fromEntries(entries)).toEqual({
    NSAlarmKitUsageDescription: sentence,
    NSCalendarsFullAccessUsageDescription: sentence,
    NSCalendarsUsageDescription: sentence,
    NSMicrophoneUsageDescription: sentence,
  });
});

test('Info.plist has no exception to HTTPS', () => {
  expect(info).not.toHaveProperty('NSAppTransportSecurity');
});

test('the entitlements are Sign in with Apple and time-sensitive notifications', () => {
  expect(readPlist('VoiceDo.entitlements')).toEqual({
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('the privacy manifest declares no tracking', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');
  const trackedTypes = manifest.NSPrivacyCollectedDataTypes.filter(
    dataType => dataType.NSPrivacyCollectedDataTypeTracking,
  );

  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(trackedTypes).toEqual([]);
});

test('every Siri phrase contains the app name, as Xcode requires', () => {
  const source = readFile(`${IOS_DIRECTORY}/Assistant/AddNoteIntent.swift`);
  const phrases = source.match(/phrases: \[([^\]]+)\]/)[1].match(/".+"/g);

  expect(phrases.filter(phrase => !phrase.includes('\\(.applicationName)'))).toEqual([]);
});
