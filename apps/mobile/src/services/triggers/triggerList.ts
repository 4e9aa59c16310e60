/** Adding, renaming and hiding triggers. */
import type { Trigger } from '@interval/records';
import { readTriggerLabel } from '@interval/rules';

import { translatorFor } from '../../i18n/languages';
import { triggerName } from '../../i18n/triggerName';
import { allTriggers, triggerTable } from '../database/repositories/triggers';
import type { Ledger } from '../ledger/ledger';
import { Refusal } from '../refusal';

export interface TriggerList {
  list: () => Promise<Trigger[]>;
  /** Without an id, adds a trigger. */
  name: (id: string | null, typed: string) => Promise<void>;
  setHidden: (trigger: Trigger, hidden: boolean) => Promise<void>;
}

export function createTriggerList(ledger: Ledger, newId: () => string): TriggerList {
  return {
    list: () => ledger.read(({ sql }) => allTriggers(sql)),
    name: (id, typed) =>
      ledger.write(async ({ sql, settings, profile }) => {
        const t = translatorFor(settings.locale, profile.languageTags);
        const triggers = await allTriggers(sql);
        const before = triggers.find((each) => each.id === id);
        if (before?.builtIn) throw new Refusal('builtIn');
        const taken = triggers.filter((each) => each !== before).map((each) => triggerName(each, t));
        const label = readTriggerLabel(typed, taken);
        if (label.problem !== undefined) throw new Refusal(label.problem);
        const fresh = {
          id: newId(),
          builtIn: false,
          builtInKey: null,
          hidden: false,
          sortOrder: triggers.length,
        };
        await triggerTable.save(sql, [{ ...(before ?? fresh), label: label.value }]);
      }),
    setHidden: (trigger, hidden) =>
      ledger.write(({ sql }) => triggerTable.save(sql, [{ ...trigger, hidden }])),
  };
}
