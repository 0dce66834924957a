import { buildTask } from './builders';
import { HttpError } from './HttpError';

/** Adds the capture endpoints to a FakeServer. A capture stays queued until the test settles it. */
export function addCaptureRoutes(server, account) {
  const capturesById = new Map();

  server.route('POST /captures', ({ body }) => {
    const isVoice = body instanceof FormData;
    const id = isVoice ? body.get('id') : body.id;
    if (!capturesById.has(id) || capturesById.get(id).status === 'failed') {
      const text = isVoice ? null : body.text;
      capturesById.set(id, { id, status: 'queued', error: null, text, tasks: [] });
    }
    return capturesById.get(id);
  });
  server.route('GET /captures/:id', ({ params }) => {
    if (!capturesById.has(params.id)) {
      throw new HttpError(404, 'not_found');
    }
    return capturesById.get(params.id);
  });
  server.route('DELETE /captures/:id', ({ params }) => {
    capturesById.delete(params.id);
  });

  function settleLatestCapture(changes) {
    Object.assign([...capturesById.values()].at(-1), changes);
    account.publish('captures');
  }

  server.captures = {
    list: () => [...capturesById.values()],
    finish(taskFields, changes) {
      const tasks = taskFields.map(buildTask);
      account.putRecords('tasks', tasks);
      settleLatestCapture({ status: 'done', tasks, ...changes });
    },
    fail: (error, changes) => settleLatestCapture({ status: 'failed', error, ...changes }),
  };
}
