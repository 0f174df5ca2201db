export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Locator {
  /** Asks for permission if it must. */
  locate(): Promise<Coordinates | 'denied' | 'unavailable'>;
}
