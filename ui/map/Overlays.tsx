import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { capitalize, joinWithAnd } from '@/core/format/words';
import { useMapLayers } from '@/state/map';
import { AlertZonesOverlay } from '@/ui/alerts/AlertZonesOverlay';
import { FiresOverlay } from '@/ui/fires/FiresOverlay';
import { ObservedSmokeOverlay } from '@/ui/fires/ObservedSmokeOverlay';
import { StormsOverlay } from '@/ui/storms/StormsOverlay';
import type { OverlayProps } from './overlay';

interface OverlaysProps extends Omit<OverlayProps, 'setNotice'> {
  onNotice(overlay: string, notice: string | null): void;
}

/** What the overlays say is missing. Several share one sentence, which leaves the map in view. */
export function useOverlayNotice() {
  const [notices, setNotices] = useState<Record<string, string | null>>({});
  const onNotice = useCallback(
    (overlay: string, notice: string | null) => setNotices((all) => ({ ...all, [overlay]: notice })),
    [],
  );
  const troubled = Object.keys(notices)
    .filter((name) => notices[name])
    .sort();
  const notice =
    troubled.length > 1
      ? `${capitalize(joinWithAnd(troubled))} may be missing or outdated.`
      : Object.values(notices).find(Boolean);
  return [notice ?? null, onNotice] as const;
}

function Slot({
  name,
  Overlay,
  onNotice,
  ...props
}: OverlaysProps & { name: string; Overlay: ComponentType<OverlayProps> }) {
  const setNotice = useCallback((notice: string | null) => onNotice(name, notice), [name, onNotice]);
  useEffect(() => () => setNotice(null), [setNotice]);
  return <Overlay {...props} setNotice={setNotice} />;
}

export function Overlays(props: OverlaysProps) {
  const { overlays, showsPlumes } = useMapLayers();
  return (
    <>
      {showsPlumes && <Slot name="smoke sightings" Overlay={ObservedSmokeOverlay} {...props} />}
      {overlays.includes('alerts') && <Slot name="alert zones" Overlay={AlertZonesOverlay} {...props} />}
      {overlays.includes('storms') && <Slot name="storms" Overlay={StormsOverlay} {...props} />}
      {overlays.includes('fires') && <Slot name="fires" Overlay={FiresOverlay} {...props} />}
    </>
  );
}
