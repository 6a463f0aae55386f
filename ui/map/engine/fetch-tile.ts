import { SECOND_MS } from '@/core/time';

const TIMEOUT_MS = 10 * SECOND_MS;

/** A tile's bytes, or null if it was refused, timed out or was given up. */
export async function fetchTile(url: string, method: 'GET' | 'HEAD', request: AbortController) {
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { method, signal: request.signal });
    if (!response.ok) return null;
    return method === 'HEAD' ? new ArrayBuffer(0) : await response.arrayBuffer();
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
