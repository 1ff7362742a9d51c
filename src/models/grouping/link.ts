import { DAY } from '@/constants/time';

// The distances follow NASA's Fire Events Data Suite (Chen et al. 2022).

export const LINK_KM = 2.5;
export const LINK_TIME = 5 * DAY;

const NADIR_MODIS_PIXEL_KM = 1;

/**
 * Two detections belong to one fire when their reaches meet. A fire lies anywhere in its pixel,
 * so a MODIS pixel stretched near the swath's edge reaches further by half its excess.
 */
export const reachKm = (pixelKm: number) =>
  (LINK_KM + (pixelKm > NADIR_MODIS_PIXEL_KM ? pixelKm - NADIR_MODIS_PIXEL_KM : 0)) / 2;
