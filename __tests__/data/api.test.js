import { AxiosError } from 'axios';
import { isUnreachableError } from '../../src/api/ApiError';
import { createApi } from '../../src/api/createApi';

function getAccountWith(httpAdapter) {
  const api = createApi({
    apiBaseUrl: 'https://api.example.com',
    networkStatus: { isOnline: () => true },
    transport: { httpAdapter },
  });
  api.setToken('token');
  return api.getAccount().catch(error => error);
}

const failWith = (code, response) => config =>
  Promise.reject(new AxiosError('Request failed', code, config, null, response));

test.each([
  ['ERR_NETWORK', 'network'],
  ['ETIMEDOUT', 'timeout'],
])('the failure %s has the code %s and no status', async (axiosCode, code) => {
  const error = await getAccountWith(failWith(axiosCode));

  expect(error).toMatchObject({ name: 'ApiError', status: null, code });
});

test('a refusal carries the code, message and Retry-After of the server', async () => {
  const data = { code: 'rate_limited', message: 'Too many requests' };

  const error = await getAccountWith(
    failWith('ERR_BAD_REQUEST', { status: 429, data, headers: { 'retry-after': '30' } }),
  );

  expect(error).toMatchObject({ status: 429, ...data, retryAfterSec: 30 });
});

test('the error page of a proxy counts as an unreachable server', async () => {
  const error = await getAccountWith(
    failWith('ERR_BAD_RESPONSE', { status: 502, data: '<h1>Bad Gateway</h1>', headers: {} }),
  );

  expect(isUnreachableError(error)).toBe(true);
});

test('a body that does not match its schema is refused', async () => {
  const error = await getAccountWith(async config => ({
    status: 200,
    data: '<h1>Sign in to this Wi-Fi</h1>',
    headers: {},
    config,
  }));

  expect(error).toMatchObject({ name: 'ApiError', code: 'invalid_response' });
});
