import {
  ANDROID_DIRECTORY,
  IOS_DIRECTORY,
  listCaptures,
  listFiles,
  readFile,
} from './support/projectFiles';

const readSources = (directory, pattern) => listFiles(directory, pattern).map(readFile);
const countParameters = parameters => parameters.split(',').filter(part => part.trim()).length;

const kotlinSources = readSources(ANDROID_DIRECTORY, /\.kt$/);
const swiftSources = readSources(IOS_DIRECTORY, /\.swift$/);

/** Returns the JavaScript of src/native that Metro bundles for platform. */
function readJavaScript(platform) {
  const otherSuffix = platform === 'ios' ? '.android.js' : '.ios.js';
  return listFiles('src/native', /\.js$/)
    .filter(filePath => !filePath.endsWith(otherSuffix))
    .map(readFile)
    .join('\n');
}

/** Returns "Module.method/argumentCount" for each call. An argument may hold one nested call. */
function listJavaScriptCalls(platform) {
  const pattern = /NativeModules\.(VoiceDo\w+)\.(\w+)\(((?:[^()]|\([^()]*\))*)\)/g;
  const calls = [...readJavaScript(platform).matchAll(pattern)].map(
    ([, moduleName, method, callArguments]) =>
      `${moduleName}.${method}/${countParameters(callArguments)}`,
  );
  return [...new Set(calls)].sort();
}

function listKotlinMethods() {
  return kotlinSources.flatMap(source => {
    const moduleName = source.match(/getName\(\): String = "(\w+)"/)?.[1];
    return [...source.matchAll(/@ReactMethod.*\s+fun (\w+)\(([^)]*)\)/g)].map(
      ([, method, parameters]) =>
        `${moduleName}.${method}/${countParameters(parameters.replace('promise: Promise', ''))}`,
    );
  });
}

/** Returns "Module.selector" for each method that NativeModules.m exports. */
function listExportedSelectors() {
  const modules = readFile(`${IOS_DIRECTORY}/NativeModules.m`).split('RCT_EXTERN_MODULE(').slice(1);
  return modules.flatMap(source =>
    [...source.matchAll(/RCT_\w+_METHOD\(((?:[^()]|\([^()]*\))*)\)/g)].map(([, declaration]) => {
      const selector = declaration.match(/\w+:/g)?.join('') ?? declaration;
      return `${source.match(/\w+/)[0]}.${selector}`;
    }),
  );
}

function listSwiftSelectors() {
  return swiftSources.flatMap(source => {
    const moduleName = source.match(/@objc\((\w+)\)/)?.[1];
    return [...source.matchAll(/@objc func (\w+)\(([^)]*)\)/g)].map(([, method, parameters]) => {
      const labels = parameters.replace(/_ \w+:/, ':').match(/\w*:/g) ?? [];
      return `${moduleName}.${method}${labels.join('')}`;
    });
  });
}

function convertSelectorToMethod(selector) {
  const parts = selector.replace(/(resolve)?:reject:$/, '').split(':');
  return `${parts[0]}/${parts.length - 1}`;
}

test('Kotlin exports exactly the methods that the Android bundle calls', () => {
  expect(listKotlinMethods().sort()).toEqual(listJavaScriptCalls('android'));
});

test('Objective-C exports exactly the methods that the iOS bundle calls', () => {
  const methods = listExportedSelectors().map(convertSelectorToMethod);

  expect(methods.sort()).toEqual(listJavaScriptCalls('ios'));
});

test('each Objective-C declaration has the selector of its Swift method', () => {
  expect(listExportedSelectors().sort()).toEqual(listSwiftSelectors().sort());
});

test.each([
  ['android', kotlinSources, /emitDeviceEvent\("(\w+)"/g],
  ['ios', swiftSources, /sendEvent\(withName: "(\w+)"/g],
  ['ios', swiftSources, /supportedEvents.*\s+\["(\w+)"\]/g],
])('the %s bundle subscribes to exactly the native events (%#)', (platform, sources, pattern) => {
  const subscribedNames = listCaptures(
    readJavaScript(platform),
    /subscribeToModuleEvent\(\s*NativeModules\.\w+,\s*'(\w+)'/g,
  );

  expect(listCaptures(sources.join('\n'), pattern)).toEqual(subscribedNames);
});

test.each([
  ['headless task key', /startHeadlessTask\(context, "(\w+)"/],
  ['alarm channel id', /CHANNEL_ID = "(\w+)"/],
])('JavaScript knows the %s that Kotlin uses', (_description, pattern) => {
  const [, value] = kotlinSources.join('\n').match(pattern);

  expect(readJavaScript('android')).toContain(`= '${value}';`);
});

test('both platforms mount the component that index.js registers', () => {
  const { name } = JSON.parse(readFile('app.json'));

  expect(kotlinSources.join('\n')).toContain(`getMainComponentName(): String = "${name}"`);
  expect(swiftSources.join('\n')).toContain(`withModuleName: "${name}"`);
});
