import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Thrown by a route handler to answer with an error status and body. */
export class HttpError extends Error {
  constructor(status, body) {
    super(`HTTP ${status}`);
    this.status = status;
    this.body = body;
  }
}

/** Throws a 400 unless value is one of allowedValues. */
export function requireOneOf(name, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    const message = `${name} (${value}) must be one of ${allowedValues.join(', ')}`;
    throw new HttpError(400, { message });
  }
}

export function getBearerToken(request) {
  return request.headers.get('authorization')?.replace('Bearer ', '');
}

function matchRoute(routes, requestLine) {
  for (const [route, handleRequest] of Object.entries(routes)) {
    const match = requestLine.match(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    if (match) {
      return { handleRequest, params: match.groups };
    }
  }
  throw new HttpError(404, { message: `no route for ${requestLine}` });
}

async function dispatchRequest(routes, message) {
  const url = new URL(message.url, 'http://localhost');
  const { handleRequest, params } = matchRoute(routes, `${message.method} ${url.pathname}`);
  const request = new Request(url, {
    method: message.method,
    headers: message.headers,
    body: message.method === 'GET' ? undefined : await buffer(message),
  });
  return handleRequest(request, params);
}

/**
 * Serves routes on a free loopback port. A key of routes is "METHOD /path/:param"; its value maps a
 * Fetch API Request and the path parameters to { status = 200, body }.
 */
export async function startJsonService(routes) {
  const server = createServer(async (message, response) => {
    const { status = 200, body } = await dispatchRequest(routes, message).catch(error => ({
      status: error.status ?? 500,
      body: error.body ?? { message: error.message },
    }));
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
