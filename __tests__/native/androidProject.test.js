import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { ANDROID_DIRECTORY, listCaptures, listFiles, readFile } from './support/projectFiles';

const PACKAGE_DIRECTORY = `${ANDROID_DIRECTORY}/java/app/voicedo/planner`;
const kotlinPaths = listFiles(PACKAGE_DIRECTORY, /\.kt$/);
const xmlPaths = listFiles(ANDROID_DIRECTORY, /\.xml$/);

function parseXml(filePath) {
  const onError = (_level, message) => {
    throw new Error(`${filePath}: ${message}`);
  };
  return new DOMParser({ onError }).parseFromString(readFile(filePath), 'text/xml');
}

const manifest = parseXml(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);
const listElements = (parent, tagName) => Array.from(parent.getElementsByTagName(tagName));
const getName = element => element.getAttribute('android:name');
const components = ['application', 'activity', 'receiver', 'service'].flatMap(tagName =>
  listElements(manifest, tagName),
);
const findComponent = name => components.find(component => getName(component) === name);
const getShortName = permission => permission.replace('android.permission.', '');

function listPermissions({ isRemoved }) {
  return listElements(manifest, 'uses-permission')
    .filter(element => (element.getAttribute('tools:node') === 'remove') === isRemoved)
    .map(element => getShortName(getName(element)));
}

/** Returns "type/name" for each resource file, value and view id. */
function listDefinedResources() {
  return xmlPaths.flatMap(filePath => {
    const type = path.basename(path.dirname(filePath)).split('-')[0];
    if (type === 'values') {
      return listElements(parseXml(filePath), '*').map(
        element => `${element.tagName.replace('string-', '')}/${element.getAttribute('name')}`,
      );
    }
    const viewIds = listCaptures(readFile(filePath), /"@\+(id\/\w+)"/g);
    return [`${type}/${path.basename(filePath, '.xml')}`, ...viewIds];
  });
}

test.each(xmlPaths)('%s is well-formed', filePath => {
  expect(() => parseXml(filePath)).not.toThrow();
});

test('the app requests only the permissions that its features use', () => {
  expect(listPermissions({ isRemoved: false })).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('every other permission that an npm library declares is removed', () => {
  const packageNames = Object.keys(JSON.parse(readFile('package.json')).dependencies);
  const libraryPermissions = packageNames
    .flatMap(name =>
      listFiles(`node_modules/${name}`, /\/android\/src\/main\/AndroidManifest\.xml$/),
    )
    .flatMap(filePath => listElements(parseXml(filePath), 'uses-permission'))
    .map(element => getShortName(getName(element)));

  expect([true, false].flatMap(isRemoved => listPermissions({ isRemoved }))).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

test('backups are off and the build type decides about HTTP', () => {
  const application = findComponent('.MainApplication');

  expect(application.getAttribute('android:allowBackup')).toBe('false');
  expect(application.getAttribute('android:usesCleartextTraffic')).toBe('${usesCleartextTraffic}');
});

test('only the main activity is exported', () => {
  const exported = components.filter(
    element => element.getAttribute('android:exported') === 'true',
  );

  expect(exported.map(getName)).toEqual(['.MainActivity']);
});

test('only the alarm screen shows over the lock screen', () => {
  const shown = components.filter(element => element.hasAttribute('android:showWhenLocked'));

  expect(shown.map(getName)).toEqual(['.alarms.AlarmActivity']);
});

test('the alarm components run before the first unlock', () => {
  const directBootValues = components
    .filter(element => getName(element).startsWith('.alarms.'))
    .map(element => element.getAttribute('android:directBootAware'));

  expect(directBootValues).toEqual(['true', 'true', 'true', 'true']);
});

test.each(['LOCKED_BOOT_COMPLETED', 'MY_PACKAGE_REPLACED', 'TIMEZONE_CHANGED', 'TIME_SET'])(
  'alarms are set again on %s',
  action => {
    const actions = listElements(findComponent('.alarms.RescheduleReceiver'), 'action');

    expect(actions.map(getName)).toContain(`android.intent.action.${action}`);
  },
);

test('the manifest declares exactly the component classes on disk', () => {
  const classNames = kotlinPaths
    .filter(filePath => /(Activity|Application|Receiver|Service)\.kt$/.test(filePath))
    .map(filePath => filePath.slice(PACKAGE_DIRECTORY.length, -'.kt'.length).replaceAll('/', '.'));

  expect(components.map(getName).sort()).toEqual(classNames);
});

test('the package registers exactly the module classes on disk', () => {
  const classNames = kotlinPaths
    .filter(filePath => filePath.endsWith('Module.kt'))
    .map(filePath => path.basename(filePath, '.kt'));
  const source = readFile(`${PACKAGE_DIRECTORY}/VoiceDoPackage.kt`);

  expect(listCaptures(source, /(\w+Module)\(reactContext\)/g)).toEqual(classNames.sort());
});

test.each(kotlinPaths)('%s declares the package of its directory', filePath => {
  const packageName = path.dirname(filePath).split('/java/')[1].replaceAll('/', '.');

  expect(readFile(filePath).split('\n')[0]).toBe(`package ${packageName}`);
});

test('every resource that Kotlin or XML refers to exists', () => {
  const source = [...kotlinPaths, ...xmlPaths].map(readFile).join('\n');
  const definedResources = listDefinedResources();
  // The abc_ resources come from AppCompat.
  const references = listCaptures(source, /(?:\bR\.|[">]@)(\w+[./](?!abc_)\w+)/g);

  expect(references.filter(name => !definedResources.includes(name.replace('.', '/')))).toEqual([]);
});
