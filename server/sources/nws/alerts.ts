import { SECOND_MS } from '@/core/time';
import { liesIn } from '@/server/alerts/countries';
import { skipRepeats } from '@/server/alerts/listing';
import type { AlertSource } from '@/server/alerts/source';
import type { Fetcher } from '@/server/feeds/fetcher';
import { NWS_ORIGIN, nwsRequest } from './agency';
import { readNwsAlerts } from './alerts-reader';
import { nwsZones } from './zones';

/** The United States and its territories. */
export const NWS_COUNTRIES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS'];

export function nwsAlerts(fetcher: Fetcher): AlertSource {
  const request = { ...nwsRequest(`${NWS_ORIGIN}/alerts/active?status=actual`, 'alerts'), freshForMs: 0 };
  const read = skipRepeats(readNwsAlerts);
  return {
    id: 'nws',
    agency: 'National Weather Service',
    pollEveryMs: 30 * SECOND_MS,
    covers: liesIn(...NWS_COUNTRIES),
    list: () => fetcher.get(request, read),
    zones: nwsZones(fetcher),
  };
}
