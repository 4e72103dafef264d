import { palettes } from './tokens';

const GOLD = '#FFD966';
const DAY_HEIGHTS = [14, 26, 20, 32, 22, 46, 28];
const BEST_DAY = 5;

/** The app's mark: the seven days of a week, one of which stayed. */
export function markSvg(ground: 'rounded' | 'square' | 'none'): string {
  const days = DAY_HEIGHTS.map((height, day) => {
    const fill = day === BEST_DAY ? GOLD : palettes.light['on-action'];
    return `<rect x="${18.5 + day * 9.5}" y="${72 - height}" width="6" height="${height}" rx="3" fill="${fill}"/>`;
  }).join('');
  const corner = ground === 'rounded' ? 24 : 0;
  // Android crops its foreground layer to the middle two thirds.
  const art =
    ground === 'none'
      ? `<g transform="translate(17 17) scale(.66)">${days}</g>`
      : `<rect width="100" height="100" rx="${corner}" fill="${palettes.light.action}"/>${days}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${art}</svg>`;
}
