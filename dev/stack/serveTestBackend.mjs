/** The child process of forkTestBackend. It serves until its parent disconnects. */
import { once } from 'node:events';
import { startTestBackend } from './backend.mjs';
import { runMain } from './settings.mjs';

const disconnected = once(process, 'disconnect');

await runMain(async () => {
  const { stop, ...addresses } = await startTestBackend();
  if (process.connected) {
    process.send(addresses);
  }
  await disconnected;
  await stop();
});
process.exit();
