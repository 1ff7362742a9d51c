import { expect, type Page } from '@playwright/test';

import { getBounds, getButton, getDialog, getTab, getVisible } from './locators';
import type { TileStyle } from '../../../dev/map/tiles';
import type { Device } from '../support/device';
import { formatCount } from '../support/format';
import {
  filterByViewport,
  type Point,
  type Position,
  projectToScreen,
  type Viewport,
} from '../support/geometry';

const SHEET_HANDLE_HEIGHT = 16;

export function createMapScreen(page: Page, device: Device) {
  const canvas = page.getByTestId('map');
  const count = getVisible(page, 'map-count');

  /** The viewport at the end of the last camera move. */
  const getViewport = (): Promise<Viewport> =>
    canvas.evaluate(({ dataset, clientWidth, clientHeight }) => ({
      lat: Number(dataset.lat),
      lon: Number(dataset.lon),
      zoom: Number(dataset.zoom),
      width: clientWidth,
      height: clientHeight,
    }));

  /** Every mounted point and cluster, the overscan included. */
  const getMarkers = () =>
    canvas.locator('[data-source]').evaluateAll((elements) =>
      elements.map(({ dataset }) => ({
        isPoint: dataset.testid === 'marker-point',
        source: dataset.source,
        count: Number(dataset.count),
        lat: Number(dataset.lat),
        lon: Number(dataset.lon),
      })),
    );

  return {
    canvas,
    count,
    status: page.getByTestId('status-pill'),
    refreshButton: getButton(page, 'Refresh'),
    hotspots: canvas.locator('[data-source="hotspot"]'),
    detections: canvas.locator('[data-source="MODIS"], [data-source="VIIRS"]'),
    perimeters: page.getByTestId('perimeter'),
    ring: page.getByTestId('circle-ring'),
    userMarker: page.getByTestId('marker-user'),
    accuracyCircle: page.getByTestId('circle-accuracy'),

    getViewport,
    getMarkers,
    getMessage: (text: string) => getVisible(page, 'map-message').filter({ hasText: text }),
    getBadge: (name: 'Stale' | 'Offline') => page.getByRole('status').filter({ hasText: name }),
    getTiles: (style: TileStyle) => canvas.locator(`img[src$="/${style}.svg"]`),
    getStatusRow: (text: string) =>
      getDialog(page, 'Data status').getByTestId('source-status').filter({ hasText: text }),
    open: () => getTab(page, 'Map').click(),

    /** Waits until the count on screen equals that of the `detections` in view, and returns those. */
    async expectCount<Item extends Position>(detections: Item[]) {
      let visibleDetections: Item[] = [];
      await expect(async () => {
        const viewport = await getViewport();
        const historySheet = getDialog(page, 'History');
        const maxY = (await historySheet.isVisible())
          ? (await getBounds(historySheet)).top - SHEET_HANDLE_HEIGHT
          : Infinity;
        visibleDetections = filterByViewport(detections, viewport).filter(
          (detection) => projectToScreen(viewport, detection).y <= maxY,
        );
        expect(visibleDetections.length, 'expected detections in view').toBeGreaterThan(0);
        expect(await count.innerText()).toBe(formatCount(visibleDetections));
      }).toPass();
      return visibleDetections;
    },

    async tapAt(position: Position) {
      await canvas.click({ position: projectToScreen(await getViewport(), position) });
    },
    async longPressAt(position: Position) {
      const point = projectToScreen(await getViewport(), position);
      await device.pressUntil(point, () => getVisible(page, 'place-summary').waitFor());
    },
    async panBy(delta: Point) {
      const viewport = await getViewport();
      await device.swipe({ x: (viewport.width - delta.x) / 2, y: viewport.height / 4 }, delta);
      await expect.poll(getViewport).not.toEqual(viewport);
    },
  };
}
