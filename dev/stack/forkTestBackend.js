import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/**
 * Gives a Jest test the result of startTestBackend. That runs in a child process, because Jest's
 * React Native environment cannot load the launcher's ES modules and Node packages.
 */
export async function forkTestBackend() {
  const child = fork(path.join(__dirname, 'serveTestBackend.mjs'));
  const exited = once(child, 'exit');
  const addresses = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', code => reject(new Error(`The test backend exited with code ${code}`)));
  });
  return {
    ...addresses,
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
