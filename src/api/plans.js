import { zPlan } from './generated/schemas';

/** Exceeds the server's longest allowed wait for a ranking model. */
const GENERATION_TIMEOUT_MS = 130_000;

export function createPlansApi(sendRequest) {
  return {
    generatePlan: fields =>
      sendRequest({
        method: 'POST',
        url: '/plans',
        data: fields,
        timeout: GENERATION_TIMEOUT_MS,
        schema: zPlan,
      }),

    acceptPlan: (planId, { replace }) =>
      sendRequest({
        method: 'POST',
        url: `/plans/${planId}/accept`,
        data: { replace },
        schema: zPlan,
      }),
  };
}
