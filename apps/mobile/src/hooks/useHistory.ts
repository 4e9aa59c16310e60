/** The log in pages, and deleting with Undo. */
import type { SmokeEntry } from '@interval/records';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PAGE_SIZE } from '../services/history/history';
import { showNotice } from '../store/ui';
import { type Action, useAction } from './useAction';
import { useReadInFront } from './useScreenQuery';
import { useServices } from './useServices';

export type { EntryDraft } from '../services/history/history';

const HISTORY_KEY = ['history'];

const flatten = ({ pages }: { pages: SmokeEntry[][] }): SmokeEntry[] => pages.flat();

export function useHistory(): UseInfiniteQueryResult<SmokeEntry[]> {
  const { history } = useServices();
  return useInfiniteQuery({
    queryKey: HISTORY_KEY,
    queryFn: ({ pageParam }) => history.page(pageParam),
    initialPageParam: null as SmokeEntry | null,
    getNextPageParam: (page: SmokeEntry[]) => page[PAGE_SIZE - 1],
    select: flatten,
    enabled: useReadInFront(HISTORY_KEY),
  });
}

export function useDeleteEntry(onDeleted?: () => void): Action<[id: string]> {
  const { history } = useServices();
  const { t } = useTranslation();
  const restore = useAction((id: string) => history.setDeleted(id, false));
  return useAction(
    (id: string) => history.setDeleted(id, true),
    (_, id) => {
      showNotice({ text: t('history.deleted'), undo: () => restore(id) });
      onDeleted?.();
    },
  );
}
