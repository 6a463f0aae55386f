import type { AlertSource } from '@/server/alerts/source';
import type { FireSources } from '@/server/fires/source';
import type { ForecastSources } from '@/server/forecast/source';
import type { GridSources } from '@/server/grids/source';
import type { MinuteSource } from '@/server/nowcast/nowcast';
import type { StormSource } from '@/server/storms/source';
import type { TideSource } from '@/server/tides/source';

/** Where the server's weather comes from. */
export interface Sources {
  forecast: ForecastSources;
  grids: GridSources;
  minutes: MinuteSource;
  alerts: AlertSource[];
  storms: StormSource;
  fires: FireSources;
  tides: TideSource;
}
