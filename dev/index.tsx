import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';

import { App } from '@/App';
import { DEFAULT_ADDRESSES } from '@/constants/addresses';
import { createServices } from '@/services/createServices';

import { adaptSqliteToBrowser } from './browserSqlite';
import { clickOnSpaceKey } from './clickOnSpaceKey';
import { createBrowserMap } from './map/BrowserMap';
import './page.css';
import { SampleDataMark } from './SampleDataMark';
import { createShareTarget } from './shareTarget';
import { STAND_IN_KEY } from './standInKey';

// The sheet library listens for Android's back button on every platform.
LogBox.ignoreLogs(['BackHandler is not supported on web']);

document.addEventListener('keydown', clickOnSpaceKey);

// A static build is served by the stand-in server itself.
const origin = process.env.EXPO_PUBLIC_STAND_IN_ORIGIN || window.location.origin;
const keyless = new URLSearchParams(window.location.search).has('keyless');
const { sharing, DraftPreview } = createShareTarget();
const mapCanvas = createBrowserMap(origin);

const phoneServices = createServices({
  builtInMapKey: keyless ? null : STAND_IN_KEY,
  addresses: {
    ...DEFAULT_ADDRESSES,
    firmsOrigin: origin,
    cwfisUrl: origin + new URL(DEFAULT_ADDRESSES.cwfisUrl).pathname,
    photonOrigin: origin,
  },
  sharing,
});
const services = { ...phoneServices, sql: adaptSqliteToBrowser(phoneServices.sql) };

registerRootComponent(() => (
  <App services={services} mapCanvas={mapCanvas}>
    <SampleDataMark />
    <DraftPreview />
  </App>
));
