import axios from 'axios';
import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 20_000;

/**
 * @typedef {import('axios').AxiosRequestConfig & { schema?: import('zod').ZodType }} RequestOptions
 * @typedef {(options: RequestOptions) => Promise<any>} Request Resolves to the body, parsed by
 *   `schema`, and rejects with an ApiError.
 */

/** @returns {Request} */
export function createHttpClient({ apiBaseUrl, networkStatus, httpAdapter }) {
  const instance = axios.create({
    baseURL: apiBaseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    adapter: httpAdapter,
    transitional: { clarifyTimeoutError: true },
  });

  return async function sendRequest({ schema, ...config }) {
    if (!networkStatus.isOnline()) {
      throw new ApiError({ code: 'network', message: 'The device has no network connection' });
    }
    const response = await instance.request(config).catch(error => {
      throw convertAxiosError(error);
    });
    return schema ? parseBody(response, schema) : response.data;
  };
}

function parseBody({ status, data, config }, schema) {
  const result = schema.safeParse(data);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new ApiError({
      status,
      code: 'invalid_response',
      message: `The response of ${config.url} is invalid at "${issue.path.join('.')}": ${
        issue.message
      }`,
    });
  }
  return result.data;
}

function convertAxiosError({ code, message, response }) {
  if (!response) {
    return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'network', message });
  }
  const { status, data, headers } = response;
  return new ApiError({
    status,
    code: data?.code ?? 'invalid_response',
    message: data?.message ?? message,
    retryAfterSec: Number(headers['retry-after']) || null,
  });
}
