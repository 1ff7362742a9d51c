import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_MARKERS, MAX_POLYGON_VERTICES } from '@/constants/limits';

import {
  emitLayout,
  flushUpdates,
  getTopSheetTitle,
  launchApp,
  openDetection,
  OVER_JASPER,
  panTo,
  pressControl,
  pressView,
  queryViews,
} from '../test/support/phoneApp';

const queryMarkers = () => queryViews('marker-point', 'marker-cluster');
const getMarkerLabels = () => queryMarkers().map(({ props }) => props.accessibilityLabel);
const getDisplayedCount = () =>
  Number(queryViews('map-count')[0].props.children.replace(/\D/g, ''));

function sumMarkerCounts() {
  const detections = getMarkerLabels().filter((name) => !/hotspot/i.test(name));
  const counts = detections.map((name) => parseInt(name.replace(',', ''), 10) || 1);
  return counts.reduce((sum, count) => sum + count, 0);
}

test('a busy day mounts markers and perimeters within their budgets', async () => {
  await launchApp({ density: 1 });
  expect(getDisplayedCount()).toBeGreaterThan(MAX_MARKERS);
  for (const zoom of [4, 7, 10]) {
    await panTo({ ...OVER_JASPER, zoom });
    expect(queryMarkers().length).toBeLessThanOrEqual(MAX_MARKERS);
    // Markers are also laid a little beyond the edges.
    expect(sumMarkerCounts()).toBeGreaterThanOrEqual(Math.max(1, getDisplayedCount()));
  }
  const vertices = queryViews('perimeter').flatMap(({ props }) =>
    [props.coordinates, props.holes].flat(2),
  );
  expect(vertices.length).toBeGreaterThan(0);
  expect(vertices.length).toBeLessThanOrEqual(MAX_POLYGON_VERTICES);
});

test('a tap on a marker opens Detection detail for that very spot', async () => {
  await launchApp();
  await openDetection();
  const { latitude, longitude } = queryViews('marker-selection')[0].props.coordinate;
  expect(getTopSheetTitle()).toBe('Satellite detection');
  expect(queryViews('coordinates')[0]).toHaveTextContent(
    `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`,
  );
});

test('filters change the markers on Apply, and not before', async () => {
  await launchApp();
  const before = sumMarkerCounts();
  await pressControl('Filters');
  await pressView(screen.getByRole('switch', { name: 'VIIRS' }));
  expect(sumMarkerCounts()).toBe(before);
  await pressControl('Apply');
  expect(sumMarkerCounts()).toBeLessThan(before);
  expect(sumMarkerCounts()).toBeGreaterThan(0);
});

test('a render error shows the recovery screen, which leads back with places whole', async () => {
  const { services } = await launchApp();
  await openDetection();
  await pressControl('Save place');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Cabin');
  await pressControl('Save');
  await pressControl('Close');

  jest.spyOn(services.sharing, 'channels').mockResolvedValueOnce(null);
  await pressView(queryViews('perimeter')[0]);
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(console.error).toHaveBeenCalledTimes(1);
  console.error.mockClear();

  await pressControl('Back to the map');
  await emitLayout();
  expect(getTopSheetTitle()).toBeUndefined();
  expect(sumMarkerCounts()).toBeGreaterThan(0);
  await pressControl('Places');
  expect(screen.getByTestId('saved-place')).toHaveTextContent(/Cabin/);
});

test('a build with no map key says so, and its list works', async () => {
  await launchApp({ mapCanvas: null });
  expect(screen.getByText(/no Google Maps key/)).toBeVisible();
  expect(queryViews('map')).toEqual([]);
  await pressControl('List view');
  await flushUpdates();
  await pressView(queryViews('fire-row')[0]);
  await pressView(queryViews('detection-row')[0]);
  expect(getTopSheetTitle()).toBe('Satellite detection');
});

test('French keeps zero singular on an engine with no plural rules of its own', async () => {
  await launchApp({ locale: { languageTags: ['fr-CA'], region: 'CA' } });
  expect(Intl.PluralRules.polyfill).toBe(true);
  expect(screen.getByText(/^[\d\s]+ détections ·/)).toBeVisible();
  await panTo({ lat: 47.06, lon: -77.8, zoom: 9 });
  expect(screen.getByText(/^0 détection ·/)).toBeVisible();
});
