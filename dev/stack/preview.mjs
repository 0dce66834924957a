/** Builds and serves dev/preview with Vite. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, createServer, preview } from 'vite';
import { API_PATH, PHONE_PATH, UNREACHABLE_PATH } from '../preview/paths.mjs';
import { createViteConfig } from './viteConfig.mjs';

function createProxyRules({ apiUrl, controlUrls }) {
  const targets = [
    [API_PATH, apiUrl],
    ...Object.entries(controlUrls).map(([name, url]) => [`/fakes/${name}`, url]),
  ];
  return Object.fromEntries(
    targets.map(([prefix, target]) => [
      `${prefix}/`,
      { target, ws: true, rewrite: url => url.slice(prefix.length) },
    ]),
  );
}

function routeRequest(request, response, next) {
  if (request.url === UNREACHABLE_PATH) {
    request.socket.destroy();
    return;
  }
  // React Navigation mirrors the current screen in the phone's URL, which a reload then requests.
  const destination = request.headers['sec-fetch-dest'];
  if (destination === 'iframe' || (destination === 'document' && !/^\/(\?|$)/.test(request.url))) {
    request.url = PHONE_PATH;
  }
  next();
}

function installRoutes({ middlewares, httpServer }) {
  middlewares.use(routeRequest);
  httpServer.on('upgrade', (request, socket) => {
    if (request.url === UNREACHABLE_PATH) {
      socket.destroy();
    }
  });
}

function createServingConfig(mode, backend, port) {
  const config = createViteConfig(mode);
  const routes = {
    name: 'preview-routes',
    configureServer: installRoutes,
    configurePreviewServer: installRoutes,
  };
  const options = { host: '127.0.0.1', port, strictPort: true, proxy: createProxyRules(backend) };
  return { ...config, plugins: [...config.plugins, routes], server: options, preview: options };
}

/** Serves the sources on port, and reloads the page when they change. */
export async function startDevelopmentPreview(backend, port) {
  const server = await createServer(createServingConfig('development', backend, port));
  await server.listen();
  return { url: `http://localhost:${port}`, stop: () => server.close() };
}

/** Serves a fresh production build on a free port. */
export async function startProductionPreview(backend) {
  // Vite selects React's build by NODE_ENV, which an earlier use of Vite leaves at 'development'.
  process.env.NODE_ENV = 'production';
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'voice-do-preview-'));
  const config = createServingConfig('production', backend, 0);
  config.build.outDir = outputDirectory;
  await build(config);
  const server = await preview(config);
  return {
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    async stop() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
