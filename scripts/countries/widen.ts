import type { Box } from '@/models/geo/box';

export function widen({ west, south, east, north }: Box, degrees: number): Box {
  return {
    west: west - degrees,
    south: south - degrees,
    east: east + degrees,
    north: north + degrees,
  };
}
