import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { ROOT_DIRECTORY, SetupError } from './settings.mjs';

/** Returns the path of the first of names that is on PATH, or undefined. */
export function findExecutable(...names) {
  const directories = process.env.PATH.split(path.delimiter);
  return names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(existsSync);
}

export function getPackageBinary(name) {
  return path.join(ROOT_DIRECTORY, 'node_modules', '.bin', name);
}

/** Runs a command to its end with this process's output, and rejects if it fails. */
export async function runCommand(command, args, options = {}) {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit', ...options });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    const commandLine = [path.basename(command), ...args].join(' ');
    throw new SetupError(`"${commandLine}" failed with ${signal ?? `exit code ${exitCode}`}.`);
  }
}

/** Starts a long-running command. `exited` resolves to its exit code or signal name. */
export function startProcess(command, args, options = {}) {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  const exited = once(child, 'exit').then(([exitCode, signal]) => signal ?? exitCode);
  // Actix treats SIGINT as an immediate shutdown; after SIGTERM it waits for open WebSockets.
  const interruptChild = () => child.kill('SIGINT');
  // Covers the exits that skip stop(), such as a crash or Vite's own SIGTERM handler.
  process.once('exit', interruptChild);
  return {
    pid: child.pid,
    exited,
    async stop() {
      process.off('exit', interruptChild);
      interruptChild();
      await exited;
    },
  };
}

/** Binds and releases port, and returns its number. Port 0 gives any free port. */
export async function probePort(port = 0, host = '127.0.0.1') {
  const server = createServer();
  await once(server.listen(port, host), 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}
