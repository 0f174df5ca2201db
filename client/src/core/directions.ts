import { Linking, Platform } from 'react-native';
import type { Coordinates } from '../ports/location';
import { showFailure } from './toast';

/** Hands the spot to the phone's maps app. */
export function openDirections({ lat, lng }: Coordinates): void {
  const url = Platform.OS === 'android' ? `geo:0,0?q=${lat},${lng}` : `https://maps.apple.com/?daddr=${lat},${lng}`;
  Linking.openURL(url).catch(showFailure);
}
