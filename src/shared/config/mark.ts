import { palettes } from './tokens';

const DAYS = 7;
const GOLD = '#FFD966';

/** The app's mark: a week of seven days in a ring, one of which stayed. */
export function markSvg(ground: 'rounded' | 'square' | 'none'): string {
  // Android crops its foreground layer to the middle two thirds.
  const scale = ground === 'none' ? 0.66 : 1;
  const days = Array.from({ length: DAYS }, (_, day) => {
    const angle = ((day + 1) / DAYS) * 2 * Math.PI;
    const x = (50 + 26 * scale * Math.sin(angle)).toFixed(2);
    const y = (51 - 26 * scale * Math.cos(angle)).toFixed(2);
    const last = day === DAYS - 1;
    const radius = ((last ? 11 : 4.5 + day * 0.7) * scale).toFixed(2);
    const fill = last ? GOLD : palettes.light['on-action'];
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
  });
  const corner = ground === 'rounded' ? 24 : 0;
  const back =
    ground === 'none'
      ? ''
      : `<rect width="100" height="100" rx="${corner}" fill="${palettes.light.action}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${back}${days.join('')}</svg>`;
}
