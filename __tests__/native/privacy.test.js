import {
  ANDROID_DIRECTORY,
  IOS_DIRECTORY,
  listCaptures,
  listFiles,
  readFile,
} from './support/projectFiles';

const CALENDAR_LIBRARY = 'node_modules/react-native-calendar-events';
const TRACKING_SDK_PATTERN =
  /admob|adjust|amplitude|analytics|applovin|appsflyer|bugsnag|crashlytics|datadog|fbsdk|firebase|mixpanel|mobile-ads|onesignal|posthog|@segment|sentry|tracking/i;

function readBetween(filePath, startText, endText) {
  return readFile(filePath).split(startText)[1].split(endText)[0];
}

test('the only call to the calendar library is a read', () => {
  const source = listFiles('src', /\.js$/)
    .map(readFile)
    .filter(text => text.includes('react-native-calendar-events'))
    .join('\n');

  expect(listCaptures(source, /\bCalendarEvents\.(\w+)/g)).toEqual(['fetchAllEvents']);
});

test('the native code of the app does not use the calendar', () => {
  const filePaths = [
    ...listFiles(IOS_DIRECTORY, /\.(swift|mm?)$/),
    ...listFiles(ANDROID_DIRECTORY, /\.kt$/),
  ];

  expect(
    filePaths.filter(filePath => /EventKit|CalendarContract/.test(readFile(filePath))),
  ).toEqual([]);
});

test('the patched calendar library queries only titles and times on Android', () => {
  const findEvents = readBetween(
    `${CALENDAR_LIBRARY}/android/src/main/java/com/calendarevents/RNCalendarEvents.java`,
    'WritableNativeArray findEvents(',
    'selection, null, null',
  );

  expect(listCaptures(findEvents, /Instances\.(\w+),/g)).toEqual([
    'ALL_DAY',
    'BEGIN',
    'END',
    'TITLE',
  ]);
});

test('the patched calendar library returns only titles and times on iOS', () => {
  const filePath = `${CALENDAR_LIBRARY}/ios/RNCalendarEvents.m`;
  const fetchAllEvents = readBetween(
    filePath,
    'RCT_EXPORT_METHOD(fetchAllEvents',
    'RCT_EXPORT_METHOD',
  );
  const [serializerName] = listCaptures(fetchAllEvents, /(serialize\w+):/g);
  const serializer = readBetween(filePath, `- (NSArray *)${serializerName}:`, '\n}');

  expect(listCaptures(serializer, /^\s+_(\w+):/gm)).toEqual([
    'allDay',
    'endDate',
    'startDate',
    'title',
  ]);
});

test('no npm package that ships in the app is an ad or tracking SDK', () => {
  const shippedPaths = Object.entries(JSON.parse(readFile('package-lock.json')).packages)
    .filter(([, entry]) => !entry.dev)
    .map(([packagePath]) => packagePath);

  expect(shippedPaths.filter(packagePath => TRACKING_SDK_PATTERN.test(packagePath))).toEqual([]);
});

test.each(['android/app/build.gradle', 'android/build.gradle', 'ios/Podfile'])(
  '%s adds no ad or tracking SDK',
  filePath => {
    expect(readFile(filePath)).not.toMatch(TRACKING_SDK_PATTERN);
  },
);
