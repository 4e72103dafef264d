import {
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** Null when location is denied. Coordinates are never geocoded. */
export async function currentCoordinates(): Promise<{
  lat: number;
  lon: number;
} | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  const { coords } = await getCurrentPositionAsync();
  return { lat: coords.latitude, lon: coords.longitude };
}
