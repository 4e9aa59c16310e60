/** The Express app, apart from listening. */
import { BACKUP_HEADERS } from '@interval/records';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';

import { startDeadline } from './middleware/deadline';
import { answerRefusals } from './middleware/refusals';
import { routeCalls } from './routes/calls';
import type { ServerParts } from './services/parts';
import { Refusal } from './services/refusal';

const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function buildBackupApp(parts: ServerParts): Express {
  const { ALLOWED_ORIGINS, CALLS_PER_MINUTE, TRUSTED_PROXIES } = parts.settings;
  return express()
    .disable('etag')
    .set('trust proxy', TRUSTED_PROXIES)
    .use(startDeadline(parts.deadlineMs), helmet(), forbidCaching)
    .use(cors({ origin: ALLOWED_ORIGINS, exposedHeaders: Object.values(BACKUP_HEADERS) }))
    .use(
      rateLimit({
        limit: CALLS_PER_MINUTE,
        handler: (_request, _response, next) => next(new Refusal('busy')),
      }),
    )
    .use(routeCalls(parts))
    .use((_request, _response, next) => next(new Refusal('unknownCall')))
    .use(answerRefusals(parts.log));
}
