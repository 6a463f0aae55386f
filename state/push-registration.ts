import { REGISTRATION_LIMITS, type RegisteredPlace } from '@/core/push/registration';
import type { PushProfile } from '@/services/push/push';
import { alertSettingsStore, prefsIn } from './alert-settings';
import type { App } from './app';
import { layoutStore } from './layout';
import { liveStore } from './live';
import { activePlaceIn, placesStore } from './places';
import { premiumStore } from './premium';
import { rulesStore, rulesToRegister } from './rules';
import { tidesStore } from './tides';
import { trackingStore } from './tracking';

const SOURCES = [
  alertSettingsStore,
  placesStore,
  layoutStore,
  premiumStore,
  trackingStore,
  rulesStore,
  tidesStore,
  liveStore,
];

/** Calls back when anything that a registration is made from changes. */
export function onRegistrationChange(app: App, listener: () => void): void {
  for (const store of SOURCES) store(app).subscribe(listener);
}

interface RegistrationParts {
  places: RegisteredPlace[];
  profile: PushProfile;
}

export function registrationParts(app: App): RegistrationParts {
  const settings = alertSettingsStore(app).getState();
  const saved = placesStore(app).getState();
  const { enabled, startToken, activityToken } = liveStore(app).getState();
  return {
    places: saved.places.map(({ id, name, lat, lon, isCurrentLocation }) => ({
      id,
      name: name.slice(0, REGISTRATION_LIMITS.nameLength),
      lat,
      lon,
      isCurrentLocation,
      prefs: prefsIn(settings, id),
    })),
    profile: {
      timeZone: app.services.system.region().timeZone,
      units: layoutStore(app).getState().units,
      entitlement: premiumStore(app).getState().entitlement,
      activePlaceId: activePlaceIn(saved)?.id ?? null,
      mutedEvents: settings.mutedEvents,
      trackedItems: trackingStore(app).getState().items,
      rules: rulesToRegister(app).slice(0, REGISTRATION_LIMITS.rules),
      live: { enabled, startToken, activityToken },
    },
  };
}
