import { deferCode, Deferred } from '@/ui/primitives/Deferred';

export const mapCode = deferCode(() => import('@/ui/map/MapScreen'));

export function MapTab() {
  return <Deferred code={mapCode}>{({ MapScreen }) => <MapScreen />}</Deferred>;
}
