import type { MultiLineString } from 'geojson';
import { mesh } from 'topojson-client';
import type { Topology } from 'topojson-specification';

let lines: number[][][] | undefined;

/** A line that crosses the antimeridian would be drawn across the whole map. */
function splitAtAntimeridian(line: number[][]): number[][][] {
  const parts: number[][][] = [];
  let start = 0;
  for (let i = 1; i <= line.length; i += 1) {
    if (i === line.length || Math.abs(line[i]![0]! - line[i - 1]![0]!) > 180) {
      if (i - start > 1) parts.push(line.slice(start, i));
      start = i;
    }
  }
  return parts;
}

/** Natural Earth's coasts and borders, unpacked when a map is first shown. */
export function worldOutlines(): MultiLineString {
  lines ??= mesh(
    // An import would unpack it at launch.
    require('world-atlas/countries-50m.json') as Topology
  ).coordinates.flatMap(splitAtAntimeridian);
  return { type: 'MultiLineString', coordinates: lines };
}
