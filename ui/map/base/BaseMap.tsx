import { useQuery } from '@tanstack/react-query';
import { useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DEPTHS, withAddresses } from '@/core/basemap/style';
import type { MapViewport } from '@/core/basemap/view';
import { wrapLongitude, type Coordinates } from '@/core/geo';
import { useApp } from '@/state/app';
import { useOnline } from '@/state/connection';
import { baseStyleQuery } from '@/state/map-data';
import { mapColors } from '@/theme/map';
import { mapStyle } from '@/theme/map-style';
import {
  MapContext,
  type Aim,
  type Camera,
  type CanvasHandle,
  type PressTarget,
} from '@/ui/map/engine/engine';
import { loadEngine } from '@/ui/map/engine/load-engine';
import { useDelayed } from '@/ui/primitives/delayed';
import { useTheme } from '@/ui/primitives/theme';
import { OutlineLayers } from './OutlineLayers';
import { StillOutline } from './StillOutline';

const GLIDE_MS = 350;
/** How far from a line or a mark a finger may land. An area must be hit. */
const FINGER_REACH = 16;
/** Online, the outline waits, so that it takes no time from the tiles that usually hide it. */
const OUTLINE_AFTER_MS = 2500;

export interface BaseMapHandle {
  moveTo(aim: Aim): void;
}

interface BaseMapProps {
  ref?: Ref<BaseMapHandle>;
  initialCamera: Camera;
  label: string;
  interactive?: boolean;
  onViewport?(viewport: MapViewport): void;
  /** A tap, told before any shape under it is. */
  onTap?(at: Coordinates, isOnShape: boolean): void;
  children: ReactNode;
}

function middleOf(camera: Camera): Coordinates {
  if ('center' in camera) return camera.center;
  const [west, south, east, north] = camera.bounds;
  return { lat: (south + north) / 2, lon: wrapLongitude((west + east) / 2) };
}

function useReconnections(online: boolean): number {
  const [last, setLast] = useState({ online, count: 0 });
  if (online !== last.online) setLast({ online, count: last.count + Number(online) });
  return last.count;
}

/** Fills its parent with the base map. MapLibre is loaded only once one of these is drawn. */
export function BaseMap({
  ref,
  initialCamera,
  label,
  interactive = false,
  onViewport,
  onTap,
  children,
}: BaseMapProps) {
  const app = useApp();
  const { scheme, palette } = useTheme();
  const online = useOnline();
  const reconnections = useReconnections(online);
  const canvas = useRef<CanvasHandle>(null);
  const [restingAim, setRestingAim] = useState<Aim>();
  const [hasFailed, setFailed] = useState(false);
  const isOutlineDue = useDelayed(true, OUTLINE_AFTER_MS, false);
  const glideMs = useReducedMotion() ? 0 : GLIDE_MS;
  useImperativeHandle(ref, () => ({ moveTo: (aim) => canvas.current?.moveTo(aim, glideMs) }));

  const { data: engine, errorUpdateCount: failedLoads } = useQuery({
    queryKey: ['map', 'engine'],
    queryFn: loadEngine,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const context = useMemo(() => engine && { engine, pressTargets: new Set<PressTarget>() }, [engine]);

  const served = useQuery(baseStyleQuery(app, scheme));
  const isUnserved = !online || served.errorUpdateCount > 0;
  const style = useMemo(() => {
    const found = served.data ?? (isUnserved ? mapStyle(scheme, {}) : null);
    return found && withAddresses(found, (path) => app.services.api.url(path));
  }, [app, served.data, isUnserved, scheme]);

  async function tap({ lat, lon }: Coordinates, x: number, y: number) {
    const at = { lat, lon: wrapLongitude(lon) };
    const highestFirst = [...(context?.pressTargets ?? [])].sort(
      (a, b) => DEPTHS.indexOf(b.depth) - DEPTHS.indexOf(a.depth),
    );
    for (const { depth, layerIds, onPress } of highestFirst) {
      const reach = depth === 'lines' || depth === 'marks' ? FINGER_REACH : 1;
      // prettier-ignore
      const features = await canvas.current?.featuresIn([[x - reach, y - reach], [x + reach, y + reach]], layerIds);
      if (!features?.length) continue;
      onTap?.(at, true);
      return onPress(features, at);
    }
    onTap?.(at, false);
  }

  function content() {
    if (hasFailed || (!context && failedLoads > 0))
      return <StillOutline {...middleOf(initialCamera)} label={label} />;
    if (!context || !style)
      return <ActivityIndicator aria-label="Loading the map" color={palette.accent} style={styles.wait} />;
    return (
      <MapContext value={context}>
        <context.engine.Canvas
          // Only a new map asks again for the tiles that failed while offline.
          key={`${style.name} ${reconnections}`}
          ref={canvas}
          mapStyle={style}
          initialCamera={restingAim ?? initialCamera}
          label={label}
          interactive={interactive}
          onViewport={(viewport) => {
            setRestingAim({ center: viewport.center, zoom: viewport.zoom });
            onViewport?.(viewport);
          }}
          onTap={tap}
          onFailure={() => setFailed(true)}
        >
          {(isOutlineDue || !online || !style.sources.base) && <OutlineLayers />}
          {children}
        </context.engine.Canvas>
      </MapContext>
    );
  }

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: mapColors[scheme].water }]}>{content()}</View>
  );
}

const styles = StyleSheet.create({ wait: { flex: 1 } });
