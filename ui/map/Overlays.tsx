import { useCallback, useEffect, type ComponentType } from 'react';
import { useMapLayers } from '@/state/map';
import { AlertZonesOverlay } from '@/ui/alerts/AlertZonesOverlay';
import { FiresOverlay } from '@/ui/fires/FiresOverlay';
import { ObservedSmokeOverlay } from '@/ui/fires/ObservedSmokeOverlay';
import { StormsOverlay } from '@/ui/storms/StormsOverlay';
import type { OverlayProps } from './overlay';

interface OverlaysProps extends Omit<OverlayProps, 'setNotice'> {
  onNotice(overlay: string, notice: string | null): void;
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
      {showsPlumes && <Slot name="smoke" Overlay={ObservedSmokeOverlay} {...props} />}
      {overlays.includes('alerts') && <Slot name="alerts" Overlay={AlertZonesOverlay} {...props} />}
      {overlays.includes('storms') && <Slot name="storms" Overlay={StormsOverlay} {...props} />}
      {overlays.includes('fires') && <Slot name="fires" Overlay={FiresOverlay} {...props} />}
    </>
  );
}
