import { useQuery } from '@tanstack/react-query';
import { stormDetailSchema, stormListSchema as schema, type StormList } from '@/core/storms/storm';
import { useApp } from './app';
import { detailQuery, hazardQuery } from './tracking-queries';

const LIST_KEY = ['storms'];

export function useStorms() {
  const app = useApp();
  return useQuery(hazardQuery(app, LIST_KEY, schema, () => app.services.api.get('/v1/storms', { schema })));
}

/** The list holds all there is of an active storm, so its screen opens at once, and offline. */
export function useStorm(id: string) {
  const app = useApp();
  const { data, error, isError, refetch } = useQuery(detailQuery(app, 'storms', id, stormDetailSchema));
  const list = app.queries.getQueryData<StormList>(LIST_KEY);
  const listed =
    list && list.checkedAt > (data?.checkedAt ?? '') && list.storms.find((storm) => storm.id === id);
  return {
    data: listed ? { ...listed, checkedAt: list.checkedAt, credit: list.credit } : data,
    error,
    isError,
    refetch,
  };
}
