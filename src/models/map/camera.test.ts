import { fitBox, toScreen, viewportOf } from './camera';
import { boxAround } from '../geo/box';

const PHONE = { width: 390, height: 844 };
const UNDER_SHEET = { top: 70, right: 0, bottom: 500, left: 0 };

test.each([
  { lat: 52.9, lon: -118.1 },
  { lat: -16.8, lon: 179.99 },
])('a ring at %j is fitted between the top bar and the sheet', (centre) => {
  const box = boxAround(centre, 25);
  const view = viewportOf(fitBox(box, PHONE, UNDER_SHEET), PHONE);
  const [top, bottom] = [box.north, box.south].map((lat) => toScreen(view, { ...centre, lat }));
  expect([top.x, top.y, bottom.y].map(Math.round)).toEqual([195, 90, 324]);
});
