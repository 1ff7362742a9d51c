import hotspotOlder from '@assets/markers/hotspot-older.png';
import hotspot from '@assets/markers/hotspot.png';
import modisOlder from '@assets/markers/modis-older.png';
import modis from '@assets/markers/modis.png';
import placeDark from '@assets/markers/place-dark.png';
import placeLight from '@assets/markers/place-light.png';
import selectionDark from '@assets/markers/selection-dark.png';
import selectionLight from '@assets/markers/selection-light.png';
import user from '@assets/markers/user.png';
import viirsOlder from '@assets/markers/viirs-older.png';
import viirs from '@assets/markers/viirs.png';

// Drawn by scripts/markers/drawMarkers.ts.

export const POINT_IMAGES = {
  VIIRS: { newer: viirs, older: viirsOlder },
  MODIS: { newer: modis, older: modisOlder },
  hotspot: { newer: hotspot, older: hotspotOlder },
};

export const PIN_IMAGES = {
  user: { light: user, dark: user },
  place: { light: placeLight, dark: placeDark },
  selection: { light: selectionLight, dark: selectionDark },
};
