import { Icon } from '@eightcount/client/src/components/text/Icon';
import type { MapProps, Maps } from '@eightcount/client/src/ports/maps';
import { useState, type MouseEvent, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const KM_PER_DEGREE = 111;
const PIN_SIZE = 40;
const STREETS = [20, 110].map(
  (angle) => `repeating-linear-gradient(${angle}deg, var(--card) 0 3px, transparent 3px 56px)`,
);

/** Places pins truly, on a drawn grid in place of map tiles. */
function PlainMap({ label, center, radiusKm, pins, onPinPress, onPlacePress }: MapProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const pixelsPerLat = (Math.min(width, height) * KM_PER_DEGREE) / (2 * radiusKm);
  const pixelsPerLng = pixelsPerLat * Math.cos((center.lat * Math.PI) / 180);

  function press({ nativeEvent: { offsetX, offsetY } }: MouseEvent): void {
    onPlacePress?.({
      lat: center.lat - (offsetY - height / 2) / pixelsPerLat,
      lng: center.lng + (offsetX - width / 2) / pixelsPerLng,
    });
  }

  return (
    <View
      aria-label={label}
      className="absolute inset-0 overflow-hidden bg-line"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <div onClick={press} style={{ position: 'absolute', inset: 0, background: STREETS.join() }} />
      {pins.map(({ id, lat, lng, title }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={title}
          onPress={() => onPinPress?.(id)}
          className="absolute"
          style={{
            left: width / 2 + (lng - center.lng) * pixelsPerLng - PIN_SIZE / 2,
            top: height / 2 - (lat - center.lat) * pixelsPerLat - PIN_SIZE,
          }}
        >
          <Icon name="map-marker" size={PIN_SIZE} color="accent" />
        </Pressable>
      ))}
    </View>
  );
}

export const maps: Maps = { Map: PlainMap };
