export interface PlaceMapProps {
  lat: number;
  lng: number;
  /** Names the map for screen readers. */
  label: string;
  dark: boolean;
  pinColor: string;
  rimColor: string;
}
