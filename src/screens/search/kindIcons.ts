import type { IconName } from '@/components/ui/Icon';
import type { PlaceKind } from '@/models/search/place';

export const KIND_ICONS: Record<PlaceKind, IconName> = {
  city: 'city-variant-outline',
  town: 'home-city-outline',
  village: 'home-group',
  locality: 'map-marker-outline',
  region: 'map-outline',
  country: 'flag-outline',
  indigenousLand: 'vector-polygon',
  island: 'island',
  lake: 'waves',
  river: 'waves',
  bay: 'waves',
  peak: 'image-filter-hdr',
  volcano: 'volcano-outline',
  glacier: 'snowflake',
  nationalPark: 'pine-tree',
  park: 'pine-tree',
  campground: 'tent',
  hut: 'home-roof',
  trail: 'hiking',
  postcode: 'mailbox-outline',
  road: 'road-variant',
  address: 'home-outline',
  coordinates: 'crosshairs',
  other: 'map-marker-outline',
};
