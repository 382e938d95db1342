import { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { KMH_PER_MPS } from '../domain/units/units';

const WATCH_OPTIONS = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

// iOS reports an unknown speed or course as a negative number.
const isKnown = (value) => value !== null && value >= 0;

export const location = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,

  async watchPosition(listener) {
    const subscription = await watchPositionAsync(WATCH_OPTIONS, ({ coords }) =>
      listener({
        lat: coords.latitude,
        lon: coords.longitude,
        altM: coords.altitude,
        speedKmh: isKnown(coords.speed) ? coords.speed * KMH_PER_MPS : 0,
        headingDeg: isKnown(coords.heading) ? coords.heading : null,
      }),
    );
    return () => subscription.remove();
  },
};
