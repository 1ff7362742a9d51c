import { type ColorScheme, MARK_COLORS, PALETTES } from '@/constants/theme';
import type {
  ClusterMarker,
  MarkSource,
  PinMarker,
  PointMarker,
  SceneCircle,
} from '@/models/map/scene';

/** Every marker is one rounded square with an edge inside it. Lengths are in points. */
export interface Plate {
  side: number;
  cornerRadius: number;
  turnDeg: number;
  fill: string;
  edge: string;
  edgeWidth: number;
}

export interface AreaLook {
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

/** `side` is a share of the marker's size, and `corner` a share of the side. */
const SHAPES = {
  VIIRS: { side: 1, corner: 0.5, turnDeg: 0 },
  MODIS: { side: 0.94, corner: 0.28, turnDeg: 0 },
  hotspot: { side: 0.86, corner: 0.2, turnDeg: 45 },
};

const { viirs, modis, canada, canadaDeep, outline } = MARK_COLORS;

const COLORS = {
  VIIRS: { point: viirs, older: '#EC8888', cluster: viirs, text: MARK_COLORS.onViirs },
  MODIS: { point: modis, older: '#FDC67E', cluster: modis, text: MARK_COLORS.onModis },
  hotspot: { point: canada, older: '#C8A4E5', cluster: canadaDeep, text: MARK_COLORS.onCanada },
};

const POINT_SIZE = 14;

function shape(source: MarkSource, size: number) {
  const { side, corner, turnDeg } = SHAPES[source];
  return { side: size * side, cornerRadius: size * side * corner, turnDeg };
}

export function pointPlate({ source, older }: Pick<PointMarker, 'source' | 'older'>): Plate {
  const fill = COLORS[source][older ? 'older' : 'point'];
  return { ...shape(source, POINT_SIZE), fill, edge: outline, edgeWidth: 1.5 };
}

export function clusterPlate({ source, mixed, size }: ClusterMarker): Plate {
  const ring = mixed
    ? { edge: source === 'MODIS' ? viirs : modis, edgeWidth: 2.5 }
    : { edge: outline, edgeWidth: 1.5 };
  return { ...shape(source, size), fill: COLORS[source].cluster, ...ring };
}

export function pinPlate(kind: PinMarker['kind'], scheme: ColorScheme): Plate {
  const { user, accent, ringFill } = PALETTES[scheme];
  const disc = {
    user: { side: 22, fill: user, edge: outline, edgeWidth: 3 },
    place: { side: 18, fill: accent, edge: outline, edgeWidth: 3 },
    selection: { side: 34, fill: ringFill, edge: accent, edgeWidth: 3 },
  }[kind];
  return { ...disc, cornerRadius: disc.side / 2, turnDeg: 0 };
}

/** The width of an average bold Montserrat figure, in ems. */
const FIGURE_WIDTH = 0.6;

export function clusterText({ source, size, text }: ClusterMarker) {
  const fitting = (size * SHAPES[source].side - 6) / (text.length * FIGURE_WIDTH);
  return { color: COLORS[source].text, fontSize: Math.round(Math.min(8 + size / 9, fitting)) };
}

export const PERIMETER_LOOK: AreaLook = {
  fillColor: MARK_COLORS.perimeterFill,
  strokeColor: canada,
  strokeWidth: 1.5,
};

export function circleLook(kind: SceneCircle['kind'], scheme: ColorScheme): AreaLook {
  const { ringFill, accent, user, userHalo } = PALETTES[scheme];
  return kind === 'ring'
    ? { fillColor: ringFill, strokeColor: accent, strokeWidth: 2 }
    : { fillColor: userHalo, strokeColor: `${user}66`, strokeWidth: 1 };
}
