import { useIsFocused } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Coordinates } from '@/core/geo';
import { MAP_FIELDS } from '@/core/map/layers';
import { roundTo } from '@/core/numbers';
import { useOnline } from '@/state/connection';
import { useMapLayers } from '@/state/map';
import { useInForeground, useMapField } from '@/state/map-data';
import { useActivePlace } from '@/state/places';
import { space, TOUCH_TARGET } from '@/theme/metrics';
import { useDelayed } from '@/ui/primitives/delayed';
import { useScreenInsets } from '@/ui/primitives/layout';
import { useTheme } from '@/ui/primitives/theme';
import { BaseMap, type BaseMapHandle } from './base/BaseMap';
import { useCamera } from './camera';
import { Credits } from './chrome/Credits';
import { LayerTitle } from './chrome/LayerTitle';
import { Legend } from './chrome/Legend';
import { MapButtons } from './chrome/MapButtons';
import { MapNotice } from './chrome/MapNotice';
import { DistanceScale } from './chrome/DistanceScale';
import { MountedFrames } from './field/MountedFrames';
import { useMapLink } from './links';
import { Overlays, useOverlayNotice } from './Overlays';
import { PlaceMarkers } from './places/PlaceMarkers';
import { SpotCard, SpotMarker, type Spot } from './places/SpotCard';
import { usePlayback } from './timeline/playback';
import { TimelinePanel } from './timeline/TimelinePanel';
import { useVisitCount, useVisitState } from './visit';

/** The map stays as it is while another screen slides over it. */
const LINGER_MS = 600;
/** On a shorter screen, or with larger text, what an overlay says takes the timeline's place. */
const CRAMPED_BELOW = 600;
/** With less height, the scale bar would meet the legend. */
const ROOM_FOR_SCALE = 380;
/** About a metre. */
const SPOT_DECIMALS = 5;

export function MapScreen() {
  const insets = useScreenInsets();
  // The height that the panels leave to the legend and the buttons.
  const [room, setRoom] = useState(Infinity);
  const isCramped = useWindowDimensions().height < CRAMPED_BELOW * useTheme().textScale;
  const online = useOnline();
  const isFocused = useIsFocused();
  const isInFront = useInForeground() && isFocused;
  const isWatched = useDelayed(isInFront, LINGER_MS) || isInFront;
  const showsWeather = isWatched && online;

  const place = useActivePlace();
  const map = useRef<BaseMapHandle>(null);
  const camera = useCamera(map, place, isWatched);
  const { viewport } = camera;

  const { field } = useMapLayers();
  const served = useMapField(field, showsWeather);
  const layer = showsWeather ? served.layer : undefined;
  const visitCount = useVisitCount(isInFront);
  const playback = usePlayback(field, layer, isInFront, visitCount);
  const timeMs = (playback.shown ?? playback.wanted)?.timeMs ?? playback.nowMs;
  // An hourly field's frame for now can lie ahead, past the end of a warning that is in force.
  const overlaysMs = playback.isAtNow ? playback.nowMs : timeMs;

  const [tapped, setTapped] = useVisitState<Spot & { isOpen: boolean }>(visitCount);
  const spot = tapped?.isOpen ? tapped : null;
  const tap = ({ lat, lon }: Coordinates, isOnShape: boolean) =>
    setTapped({
      at: { lat: roundTo(lat, SPOT_DECIMALS), lon: roundTo(lon, SPOT_DECIMALS) },
      isOpen: !isOnShape,
    });
  const showCallout = useCallback(
    (callout: ReactNode) => setTapped((last) => last && { ...last, callout, isOpen: true }),
    [setTapped],
  );

  useMapLink(camera.canMove, (bounds) => {
    playback.seek(null);
    setTapped(null);
    if (bounds) camera.fit(bounds);
    else camera.recentre();
  });

  const [overlayNotice, setNotice] = useOverlayNotice();

  function panel() {
    if (!online)
      return (
        <MapNotice
          icon={CloudSlashIcon}
          message="You’re offline. Weather layers return when you reconnect."
        />
      );
    if (layer && playback.wanted)
      return <TimelinePanel {...{ playback, layer, place }} frame={playback.wanted} />;
    if (served.hasFailed)
      return (
        <MapNotice
          icon={CloudSlashIcon}
          message="Weather layers couldn’t be loaded."
          onRetry={served.retry}
        />
      );
    if (!layer) return isWatched && <MapNotice icon={InfoIcon} message="Loading the weather…" />;
    return (
      <MapNotice
        icon={InfoIcon}
        message={`${MAP_FIELDS[field].title} has no recent data. It will appear when some arrives.`}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <BaseMap
        ref={map}
        interactive
        initialCamera={camera.home}
        label={place ? `Weather map around ${place.name}` : 'Weather map'}
        onViewport={camera.setViewport}
        onTap={tap}
      >
        {viewport && showsWeather && (
          <>
            <MountedFrames playback={playback} viewport={viewport} />
            <Overlays {...{ viewport, showCallout }} timeMs={overlaysMs} onNotice={setNotice} />
          </>
        )}
        {viewport && isWatched && <PlaceMarkers {...{ viewport, layer, timeMs }} />}
        {spot && <SpotMarker at={spot.at} />}
      </BaseMap>

      <View style={[styles.chrome, insets]}>
        <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
          <View style={styles.key}>
            {online && <LayerTitle field={field} />}
            {layer && playback.wanted && <Legend layer={layer} room={room} />}
          </View>
          {viewport && room >= ROOM_FOR_SCALE && <DistanceScale viewport={viewport} style={styles.scale} />}
          <View style={styles.buttons}>
            <MapButtons camera={camera} placeName={place?.name} room={room} />
            <Credits layer={layer} />
          </View>
        </View>
        <View style={styles.panels}>
          {overlayNotice !== null && !spot && <MapNotice icon={WarningIcon} message={overlayNotice} />}
          {spot && (
            <SpotCard
              key={`${spot.at.lat} ${spot.at.lon}`}
              {...spot}
              {...{ layer, timeMs }}
              onClose={() => setTapped(null)}
            />
          )}
          {!(spot?.callout && isCramped) && panel()}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  chrome: {
    position: 'absolute',
    margin: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  room: { flex: 1, minHeight: 2 * TOUCH_TARGET, alignItems: 'flex-end', pointerEvents: 'box-none' },
  key: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'flex-start',
    gap: space.sm,
    pointerEvents: 'none',
  },
  scale: { left: space.sm, bottom: 2 },
  buttons: { flex: 1, alignItems: 'flex-end', justifyContent: 'space-between', pointerEvents: 'box-none' },
  panels: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
