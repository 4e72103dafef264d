/** Seconds as "m:ss". */
export function formatDuration(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatCoordinates(place: { lat: number; lon: number }): string {
  return `${place.lat.toFixed(3)}, ${place.lon.toFixed(3)}`;
}
