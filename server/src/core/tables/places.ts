export interface PlaceTables {
  places: {
    id: string;
    name: string;
    region: string | null;
    country: string;
    postcode: string | null;
    lat: number;
    lng: number;
    timezone: string | null;
    population: number;
  };
  placeSpellings: { spelling: string; placeId: string; isCityName: boolean };
}
