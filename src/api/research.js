import { zResearchRun, zResearchRunList } from './generated/schemas';

/** Exceeds the 120 s that the server may take. */
const RESEARCH_TIMEOUT_MS = 130_000;

export function createResearchApi(sendRequest) {
  return {
    /** The same id again returns that run, and is counted once. */
    createResearchRun: ({ id, taskId }) =>
      sendRequest({
        method: 'POST',
        url: '/research',
        data: { id, taskId },
        timeout: RESEARCH_TIMEOUT_MS,
        schema: zResearchRun,
      }),

    listResearchRuns: taskId =>
      sendRequest({ url: '/research', params: { taskId }, schema: zResearchRunList }),
  };
}
