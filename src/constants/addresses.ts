export interface ServiceAddresses {
  firmsOrigin: string;
  cwfisUrl: string;
  cwfisHotspotsLayer: string;
  cwfisPerimetersLayer: string;
  photonOrigin: string;
}

export const DEFAULT_ADDRESSES: ServiceAddresses = {
  firmsOrigin: 'https://firms.modaps.eosdis.nasa.gov',
  cwfisUrl: 'https://cwfis.cfs.nrcan.gc.ca/geoserver/public/ows',
  cwfisHotspotsLayer: 'public:hotspots_last24hrs',
  cwfisPerimetersLayer: 'public:m3_polygons_current',
  photonOrigin: 'https://photon.komoot.io',
};

/** Pages that open in the user's browser. */
export const PAGES = {
  firms: 'https://earthdata.nasa.gov/firms',
  firmsKey: 'https://firms.modaps.eosdis.nasa.gov/api/map_key/',
  cwfis: 'https://cwfis.cfs.nrcan.gc.ca',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  geoNames: 'https://www.geonames.org',
} as const;
