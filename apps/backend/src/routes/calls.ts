/** The four calls, and what each passes through on its way. */
import { BACKUP_PATH, SIGN_IN_PATH } from '@interval/records';
import { json, Router } from 'express';

import { deleteBackup, getBackup, putBackup } from '../controllers/backup';
import { postSignIn } from '../controllers/signIn';
import { requireBearer } from '../middleware/bearer';
import { readUploadBody } from '../middleware/uploadBody';
import type { ServerParts } from '../services/parts';

export function routeCalls(parts: ServerParts): Router {
  const calls = Router();
  calls.post(SIGN_IN_PATH, json({ limit: '16kb' }), postSignIn(parts));
  calls
    .route(BACKUP_PATH)
    .all(requireBearer(parts))
    .get(getBackup)
    .put(readUploadBody, putBackup)
    .delete(deleteBackup);
  return calls;
}
