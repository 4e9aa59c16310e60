/** "Logged.", crediting the wait where the cigarette ended a delay. */
import type { RescueSession } from '@interval/records';
import { timeWaited, WAIT_WORTH_MENTIONING } from '@interval/rules';
import type { TFunction } from 'i18next';

import type { Format } from '../../i18n/format';

export function loggedLine(session: RescueSession | null, t: TFunction, format: Format): string {
  const waited = session ? timeWaited(session) : 0;
  return waited >= WAIT_WORTH_MENTIONING
    ? t('sheet.waitedLogged', { time: format.exactSpan(waited) })
    : t('sheet.logged');
}
