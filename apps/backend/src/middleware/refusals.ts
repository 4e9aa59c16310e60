/** Answers and logs every failure. An error's own message can quote a token or a history, so it is never used. */
import { PROBLEM_STATUS } from '@interval/records';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

import type { ServerParts } from '../services/parts';
import { Refusal } from '../services/refusal';

const unreadableBody = z.object({ status: z.int().min(400).max(499) });

function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const status = unreadableBody.safeParse(error).data?.status;
  if (status) return new Refusal(status === PROBLEM_STATUS.tooLarge ? 'tooLarge' : 'badRequest');
  return new Refusal('serverDown', error instanceof Error ? error.name : '');
}

export const answerRefusals =
  (log: ServerParts['log']): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const refusal = refusalOf(error);
    const isLate = refusal.problem === 'serverDown' && response.locals.deadline.aborted;
    const problem = isLate ? 'timedOut' : refusal.problem;
    const status = PROBLEM_STATUS[problem];
    log(`${request.method} ${status} ${problem} ${refusal.detail}`.trim());
    response.status(status).json({ problem });
  };
