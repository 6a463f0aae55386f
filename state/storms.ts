import { useQuery } from '@tanstack/react-query';
import { stormDetailSchema, stormListSchema as schema } from '@/core/storms/storm';
import { useApp } from './app';
import { detailQuery, hazardQuery } from './tracking-queries';

export function useStorms() {
  const app = useApp();
  return useQuery(hazardQuery(app, ['storms'], schema, () => app.services.api.get('/v1/storms', { schema })));
}

export const useStorm = (id: string) => useQuery(detailQuery(useApp(), 'storms', id, stormDetailSchema));
