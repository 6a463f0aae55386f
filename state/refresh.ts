import { useState } from 'react';
import { useApp } from './app';
import { locate } from './location';

/** A refresh that the user asks for: the position and everything on screen, whatever its age. */
export function useRefresh() {
  const app = useApp();
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    void locate(app);
    await app.queries.refetchQueries({ type: 'active' }, { cancelRefetch: false });
    setRefreshing(false);
  }
  return { refreshing, refresh };
}
