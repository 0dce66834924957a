import path from 'node:path';
import { transformAsync } from '@babel/core';
import { createLogger, transformWithOxc } from 'vite';
import { ROOT_DIRECTORY } from './settings.mjs';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'preview');
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };
const WORKLET_SOURCE = /react-native-(reanimated|gesture-handler|worklets)|'worklet'/;

async function transformWorklets(source, filename) {
  const { code } = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: ['jsx'] },
    plugins: ['react-native-worklets/plugin'],
  });
  return code;
}

/** Compiles what Metro's Babel preset compiles for a phone: JSX in .js files, and worklets. */
const reactNativeSyntax = {
  name: 'react-native-syntax',
  enforce: 'pre',
  transform: {
    filter: { id: /^(?!\0|.*\/node_modules\/|.*\/build\/vite\/).*\.js(\?|$)/ },
    async handler(source, id) {
      const [filename] = id.split('?');
      const code = WORKLET_SOURCE.test(source) ? await transformWorklets(source, filename) : source;
      return transformWithOxc(code, filename, { lang: 'jsx' });
    },
  },
};

/** Omits the socket reset that the proxy reports each time a page closes its WebSocket. */
function createPreviewLogger() {
  const logger = createLogger('warn');
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message)) {
      logError(message, options);
    }
  };
  return logger;
}

/** mode is 'development' or 'production'. */
export function createViteConfig(mode) {
  return {
    mode,
    configFile: false,
    envDir: false,
    root: PREVIEW_DIRECTORY,
    cacheDir: path.join(ROOT_DIRECTORY, 'build', 'vite'),
    appType: 'mpa',
    clearScreen: false,
    logLevel: 'warn',
    customLogger: createPreviewLogger(),
    plugins: [reactNativeSyntax],
    define: { __DEV__: mode === 'development', global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        plugins: [reactNativeSyntax],
      },
    },
    build: {
      emptyOutDir: false,
      // Errors in tests then name the functions that threw them.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        // Libraries mark modules with 'use client', which only server rendering reads.
        checks: { moduleLevelDirective: false, pluginTimings: false },
        input: ['index.html', 'phone.html'].map(page => path.join(PREVIEW_DIRECTORY, page)),
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}
