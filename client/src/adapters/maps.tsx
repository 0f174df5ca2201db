import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { MapProps, Maps } from '../ports/maps';
import { useTheme } from '../providers/theme';

const KM_PER_DEGREE = 111;

function NativeMap({ label, center, radiusKm, pins, onPinPress, onPlacePress, isStatic = false }: MapProps): ReactNode {
  const { scheme, colors } = useTheme();
  const latitudeDelta = (2 * radiusKm) / KM_PER_DEGREE;
  // Near a pole the span has no end, and Apple's map throws on it.
  const longitudeDelta = Math.min(latitudeDelta / Math.cos((center.lat * Math.PI) / 180), 180);

  return (
    <MapView
      // The map reads its region and style only once.
      key={`${center.lat} ${center.lng} ${radiusKm} ${scheme}`}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={{ latitude: center.lat, longitude: center.lng, latitudeDelta, longitudeDelta }}
      userInterfaceStyle={scheme}
      liteMode={isStatic}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPlacePress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {pins.map(({ id, lat, lng, title }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          accessibilityLabel={title}
          pinColor={colors.accent}
          onPress={() => onPinPress?.(id)}
        />
      ))}
    </MapView>
  );
}

// Google's map crashes the app when it has no key.
const isAvailable = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const maps: Maps | null = isAvailable ? { Map: NativeMap } : null;
