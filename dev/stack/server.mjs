import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { findExecutable, runCommand, startProcess } from './processes.mjs';
import { SERVER_DIRECTORY, SetupError } from './settings.mjs';

const HEALTH_POLL_INTERVAL_MS = 50;
const START_TIMEOUT_MS = 60_000;

export function runCargo(args, environment = {}) {
  if (!findExecutable('cargo')) {
    throw new SetupError(
      'cargo is not on PATH. Install Rust 1.95 or later from https://rustup.rs, ' +
        'then open a new terminal.',
    );
  }
  return runCommand('cargo', args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
}

/** Returns the path of the server binary: SERVER_BINARY, or else a fresh cargo build. */
export async function buildServer(settings, { isRelease = false, cargoArgs = [] } = {}) {
  if (settings.SERVER_BINARY) {
    return settings.SERVER_BINARY;
  }
  await runCargo(['build', '--locked', ...(isRelease ? ['--release'] : []), ...cargoArgs]);
  const targetDirectory = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target');
  return path.join(targetDirectory, isRelease ? 'release' : 'debug', 'voice-do-server');
}

function checkHealth(url) {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts binary on environment.BIND_ADDRESS and resolves once it is healthy. */
export async function startServer(binary, environment) {
  const url = `http://${environment.BIND_ADDRESS.replace('0.0.0.0', '127.0.0.1')}`;
  const server = startProcess(binary, [], { env: environment });
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await checkHealth(url))) {
    const exitStatus = await Promise.race([server.exited, sleep(HEALTH_POLL_INTERVAL_MS, null)]);
    if (exitStatus !== null) {
      throw new SetupError(`The server exited at start (${exitStatus}). Its output says why.`);
    }
    if (Date.now() > deadline) {
      await server.stop();
      throw new SetupError(`${url}/health did not answer within ${START_TIMEOUT_MS} ms.`);
    }
  }
  return { ...server, url };
}
