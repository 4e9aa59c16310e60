/** Built-in triggers translate by key; custom ones show as typed. */
import type { Trigger } from '@interval/records';
import type { TFunction } from 'i18next';

export function triggerName({ builtInKey, label }: Trigger, t: TFunction): string {
  return builtInKey ? t(`triggers.${builtInKey}`) : label;
}
