/** A query that runs only while its screen is in front, so that a write costs one screen's reads. */
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

export function useScreenQuery<Data>(queryKey: QueryKey, read: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery({
    queryKey,
    queryFn: () => read(),
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}
