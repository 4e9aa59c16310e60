/** An error whose cause the user can be told: `reason` names a text under `problems`. */
import type en from '../i18n/locales/en.json';

export type RefusalReason = keyof typeof en.problems;

export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
