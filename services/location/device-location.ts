import * as Location from 'expo-location';
import { MINUTE_MS } from '@/core/time';
import { FIX_TIMEOUT_MS, type LocationPermission, type LocationService } from './location';

const RECENT_FIX = { maxAge: MINUTE_MS, requiredAccuracy: 200 };

function asPermission({ granted, canAskAgain, status }: Location.PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  return canAskAgain ? 'undecided' : 'denied';
}

/** expo-location has no timeout of its own, and indoors it can wait for minutes. */
const newFix = () =>
  new Promise<Location.LocationObject>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position fix came in time.')), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

export const deviceLocation: LocationService = {
  permission: async () => asPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => asPermission(await Location.requestForegroundPermissionsAsync()),
  async position() {
    const { coords } = (await Location.getLastKnownPositionAsync(RECENT_FIX)) ?? (await newFix());
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
