import type { ComponentType } from 'react';
import type { Coordinates } from './location';

export interface MapPin extends Coordinates {
  id: string;
  title: string;
}

export interface MapProps {
  label: string;
  center: Coordinates;
  /** How far around the centre to show. */
  radiusKm: number;
  pins: MapPin[];
  onPinPress?: (id: string) => void;
  onPlacePress?: (place: Coordinates) => void;
  /** For a map inside a scrolling page. */
  isStatic?: boolean;
}

export interface Maps {
  /** Fills its parent. */
  Map: ComponentType<MapProps>;
}
