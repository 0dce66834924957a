import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

async function dispatchRequest(routes, message) {
  const url = new URL(message.url, 'http://localhost');
  const handleRequest = routes[`${message.method} ${url.pathname}`];
  if (!handleRequest) {
    return { status: 404, body: { error: { message: `no route for ${url.pathname}` } } };
  }
  const request = new Request(url, {
    method: message.method,
    headers: message.headers,
    body: message.method === 'GET' ? undefined : await buffer(message),
  });
  return handleRequest(request);
}

/**
 * Serves routes on a free loopback port. A key of routes is "METHOD /path"; its value maps a
 * Fetch API Request to { status = 200, body }.
 */
export async function startJsonService(routes) {
  const server = createServer(async (message, response) => {
    const { status = 200, body } = await dispatchRequest(routes, message).catch(error => ({
      status: 500,
      body: { error: { message: error.message } },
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
