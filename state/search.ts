import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { searchResultsSchema } from '@/core/search';
import { MINUTE_MS } from '@/core/time';
import { useApp } from './app';

/** The last results stay, as `isPlaceholderData`, while those for new text are on their way. */
export function useSearch(text: string) {
  const { api } = useApp().services;
  return useQuery({
    queryKey: ['search', text],
    queryFn: ({ signal }) =>
      api.get('/v1/search', { query: { q: text }, schema: searchResultsSchema, signal }),
    staleTime: MINUTE_MS,
    placeholderData: keepPreviousData,
  });
}
