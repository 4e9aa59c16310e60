/** Opens the services and loads the fonts and Home's data, behind the splash screen. */
import { DEFAULT_SETTINGS } from '@interval/records';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_FILES } from '../constants/fonts';
import type { DeviceEdges } from '../services/device/edges';
import { openServices, type Services } from '../services/openServices';
import { mirrorPreferences } from '../store/preferences';
import { DELAY_KEY } from './useDelay';
import { HOME_KEY } from './useReports';
import { TRIGGERS_KEY } from './useTriggers';

// The default waits for a timer between a read and its render.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

export interface Started {
  services: Services;
  queries: QueryClient;
  delayIsRunning: boolean;
}

export type Startup = { started: Started } | { error: unknown; retry: () => void } | null;

type Opened = Pick<Started, 'services' | 'queries'>;

async function open(edges: DeviceEdges): Promise<Opened> {
  // The device's language serves until the settings are read, in case they cannot be.
  mirrorPreferences(DEFAULT_SETTINGS, edges.readProfile(), edges.now);
  // A font that will not load is no reason to keep anyone from their log.
  const fonts = loadAsync(FONT_FILES).catch(() => undefined);
  const services = await openServices(edges).finally(() => fonts);

  // The data is local: nothing waits for a network, and a failed read is shown at once.
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const mirror = (): void => mirrorPreferences(services.settings(), services.profile(), services.now);
  mirror();
  services.onChange(() => {
    mirror();
    // A first read that is still under way would otherwise land after the change and pass for fresh.
    void queries.cancelQueries().then(() => queries.invalidateQueries());
  });
  return { services, queries };
}

/** Android can mount the app again in a runtime that lives on, where a second set of services would fight the first. */
const opened = new WeakMap<DeviceEdges, Promise<Opened>>();

async function start(edges: DeviceEdges): Promise<Started> {
  const earlier = opened.get(edges);
  const opening = earlier ?? open(edges);
  opened.set(edges, opening);
  opening.catch(() => opened.delete(edges));
  const { services, queries } = await opening;
  if (earlier) await services.resume().then(() => queries.clear());

  // After each change they are read again in this order.
  const [, delay] = await Promise.all([
    queries.fetchQuery({ queryKey: HOME_KEY, queryFn: services.reports.home }),
    queries.fetchQuery({ queryKey: DELAY_KEY, queryFn: services.delays.newest }),
    queries.fetchQuery({ queryKey: TRIGGERS_KEY, queryFn: services.triggers.list }),
  ]);
  return { services, queries, delayIsRunning: delay?.outcome === 'running' };
}

/** Null until startup has either finished or failed. */
export function useStartup(edges: DeviceEdges): Startup {
  const [startup, setStartup] = useState<Startup>(null);
  useEffect(() => {
    const attempt = (): void => {
      setStartup(null);
      start(edges).then(
        (started) => setStartup({ started }),
        (error: unknown) => setStartup({ error, retry: attempt }),
      );
    };
    attempt();
  }, [edges]);
  return startup;
}
