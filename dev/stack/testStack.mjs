import { startTestBackend } from './backend.mjs';
import { Cleanup } from './Cleanup.mjs';
import { startProductionPreview } from './preview.mjs';

/** Starts a test backend (see startTestBackend for options) and a production preview of it. */
export function startTestStack(options) {
  const cleanup = new Cleanup();
  return cleanup.runOnFailure(async () => {
    const backend = await startTestBackend(options);
    cleanup.add(backend.stop);
    const preview = await startProductionPreview(backend);
    cleanup.add(preview.stop);
    return { ...backend, previewUrl: preview.url, stop: cleanup.run };
  });
}
