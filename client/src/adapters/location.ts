import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Locator } from '../ports/location';

const PATIENCE_MS = 8_000;

export const locator: Locator = {
  async locate() {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';

    // It rejects when location is switched off, and indoors it may never answer.
    const position = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced }).catch(() => null),
      new Promise<null>((resolve) => setTimeout(() => resolve(null), PATIENCE_MS)),
    ]);
    return position ? { lat: position.coords.latitude, lng: position.coords.longitude } : 'unavailable';
  },
};
