import type { CanadaHotspot, Perimeter } from './canada/layers';
import type { Sighting } from './fires/detection';
import type { RadiusKm, Ring } from './places/ring';
import type { Place } from './search/place';

/** What a sheet on the map is about. */
export type Panel =
  | { kind: 'status' | 'filters' | 'layers' | 'history' }
  | { kind: 'locate'; radiusKm: RadiusKm }
  | { kind: 'place'; place: Place; radiusKm: RadiusKm; from: 'search' | 'places' | 'map' }
  | { kind: 'fire'; seed: Sighting }
  | { kind: 'spot'; spot: Ring }
  | { kind: 'detection'; sighting: Sighting; closeUp?: boolean }
  | { kind: 'hotspot'; hotspot: CanadaHotspot }
  | { kind: 'perimeter'; perimeter: Perimeter };

export type PanelOf<Kind extends Panel['kind']> = Extract<Panel, { kind: Kind }>;

/** The last one shows. Closing it returns to the one beneath. */
export type PanelStack = readonly (Panel & { key: number })[];

export type PanelEvent =
  | { type: 'opened' | 'followed' | 'pickedOnMap'; panel: Panel }
  | { type: 'radiusChosen'; radiusKm: RadiusKm }
  | { type: 'closed' | 'allClosed' };

/** Sheets that the user is working in, and expects back after a look at a marker. */
const WORKBENCHES: Panel['kind'][] = ['history', 'locate', 'place', 'fire'];

const TOOLS: Panel['kind'][] = ['status', 'filters', 'layers', 'history'];

/** Whether an open sheet is about something on the map, which the list must then not hide. */
export const needsMap = (stack: PanelStack) => stack.some(({ kind }) => !TOOLS.includes(kind));

export const topOf = (stack: PanelStack): Panel | undefined => stack[stack.length - 1];

export function reducePanels(stack: PanelStack, event: PanelEvent): PanelStack {
  const key = (stack[stack.length - 1]?.key ?? 0) + 1;
  switch (event.type) {
    case 'opened':
      return [{ ...event.panel, key }];
    case 'followed': {
      // A detection links to its fire and a fire to its detections, so a return unwinds the loop.
      const again = stack.findIndex(({ kind }) => kind === event.panel.kind);
      const beneath = again < 0 || topOf(stack)?.kind === 'spot' ? stack : stack.slice(0, again);
      return [...beneath, { ...event.panel, key }];
    }
    case 'pickedOnMap':
      return [...stack.filter(({ kind }) => WORKBENCHES.includes(kind)), { ...event.panel, key }];
    case 'radiusChosen':
      return stack.map((panel) =>
        'radiusKm' in panel ? { ...panel, radiusKm: event.radiusKm } : panel,
      );
    case 'closed':
      return stack.slice(0, -1);
    case 'allClosed':
      return [];
  }
}
