/** A query that runs only while its screen is in front, so that a write costs one screen's reads. */
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  type Query,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

const needsReading = ({ state }: Query): boolean => state.isInvalidated || state.status !== 'success';

/** For a query's `enabled`. Focus is asked for, not held as state, so a screen does not render as it comes and goes. */
export function useReadInFront(queryKey: QueryKey): () => boolean {
  const navigation = useNavigation();
  const queries = useQueryClient();
  const latestKey = useRef(queryKey);
  useEffect(() => {
    latestKey.current = queryKey;
  });
  useFocusEffect(
    useCallback(() => {
      const filter = { queryKey: latestKey.current, exact: true, predicate: needsReading };
      void queries.refetchQueries(filter, { cancelRefetch: false });
    }, [queries]),
  );
  return () => navigation.isFocused();
}

export function useScreenQuery<Data>(queryKey: QueryKey, read: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery({
    queryKey,
    queryFn: () => read(),
    enabled: useReadInFront(queryKey),
    placeholderData: keepPreviousData,
  });
}
