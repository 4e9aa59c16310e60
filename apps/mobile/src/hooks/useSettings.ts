/** The settings, and formatting that follows them. */
import type { Settings } from '@interval/records';

import type { Format } from '../i18n/format';
import { usePreferences } from '../store/preferences';
import { type Action, useAction } from './useAction';
import { useServices } from './useServices';

export function useSettings(): Settings {
  return usePreferences((state) => state.settings);
}

export function useFormat(): Format {
  return usePreferences((state) => state.format);
}

export function useChangeSettings(): Action<[Partial<Settings>]> {
  return useAction(useServices().changeSettings);
}
