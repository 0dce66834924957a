import { spawnSync } from 'node:child_process';
import { resolveAppConfig } from '../../src/config/appConfig';
import { resolvePath } from './support/projectFiles';

const EMPTY_SETTINGS = { apiBaseUrl: '', privacyUrl: '', termsUrl: '' };

function checkReleaseConfig(overrides) {
  const env = {
    VOICE_DO_API_BASE_URL: 'https://api.example.com',
    VOICE_DO_PRIVACY_URL: 'https://example.com/privacy',
    VOICE_DO_TERMS_URL: 'https://example.com/terms',
    ...overrides,
  };
  const scriptPath = resolvePath('scripts/checkReleaseConfig.mjs');
  return spawnSync(process.execPath, [scriptPath], { env, encoding: 'utf8' });
}

test.each([
  ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:8080'],
  ['http://localhost:8081/index.bundle', 'http://localhost:8080'],
  ['http://[::1]:8081/index.bundle', 'http://[::1]:8080'],
])('a bundle from %s uses the API at %s', (bundleUrl, expectedUrl) => {
  expect(resolveAppConfig(EMPTY_SETTINGS, bundleUrl).apiBaseUrl).toBe(expectedUrl);
});

test('a configured API address wins over Metro and loses its trailing slash', () => {
  const settings = { ...EMPTY_SETTINGS, apiBaseUrl: 'https://api.example.com/' };

  expect(resolveAppConfig(settings, 'http://localhost:8081/').apiBaseUrl).toBe(
    'https://api.example.com',
  );
});

test('an embedded bundle with no API address is an error that names the setting', () => {
  expect(() => resolveAppConfig(EMPTY_SETTINGS, 'file:///main.jsbundle')).toThrow(
    'VOICE_DO_API_BASE_URL',
  );
});

test('a release build with HTTPS addresses passes', () => {
  expect(checkReleaseConfig().status).toBe(0);
});

test.each([
  ['VOICE_DO_API_BASE_URL', ''],
  ['VOICE_DO_API_BASE_URL', 'http://api.example.com'],
  ['VOICE_DO_API_BASE_URL', 'https://'],
  ['VOICE_DO_PRIVACY_URL', ''],
  ['VOICE_DO_TERMS_URL', 'https:'],
])('a release build fails when %s is "%s"', (name, value) => {
  expect(checkReleaseConfig({ [name]: value })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(name),
  });
});
