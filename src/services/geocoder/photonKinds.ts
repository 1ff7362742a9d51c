import type { PlaceKind } from '@/models/search/place';

/** OpenStreetMap tags, as key=value. The first match wins. */
const KIND_BY_TAG: [RegExp, PlaceKind][] = [
  [/^place=city$/, 'city'],
  [/^place=town$/, 'town'],
  [/^place=(village|hamlet)$/, 'village'],
  [/^place=country$/, 'country'],
  [/^place=(state|province|territory|region|county|district)$/, 'region'],
  [/^place=(island|islet|archipelago)$/, 'island'],
  [/^(place=postcode|boundary=postal_code)$/, 'postcode'],
  [/^place=houses?$/, 'address'],
  [/^(natural=(bay|strait|fjord)|place=(sea|ocean))$/, 'bay'],
  [/^place=|^boundary=administrative$/, 'locality'],
  [/^boundary=aboriginal_lands$/, 'indigenousLand'],
  [/^water(way)?=(river|stream|canal|rapids|waterfall)$/, 'river'],
  [/^water=|^(natural=water|landuse=reservoir)$/, 'lake'],
  [/^natural=(peak|hill|ridge|saddle|mountain_range)$/, 'peak'],
  [/^natural=volcano$/, 'volcano'],
  [/^natural=glacier$/, 'glacier'],
  [/^boundary=national_park$/, 'nationalPark'],
  [/^(boundary=protected_area|leisure=(nature_reserve|park))$/, 'park'],
  [/^tourism=(camp_site|camp_pitch|caravan_site)$/, 'campground'],
  [/^tourism=(alpine|wilderness)_hut$/, 'hut'],
  [/^highway=(path|track|trailhead|footway|bridleway)$/, 'trail'],
  [/^highway=(?!bus_stop|platform|services|rest_area)/, 'road'],
];

/** An administrative boundary's tag doesn't say how large it is, but Photon's layer does. */
const KIND_BY_LAYER = new Map<string | undefined, PlaceKind>([
  ['country', 'country'],
  ['state', 'region'],
  ['county', 'region'],
]);

export function kindOf(tag: string, layer: string | undefined): PlaceKind {
  const bySize = tag === 'boundary=administrative' ? KIND_BY_LAYER.get(layer) : undefined;
  return bySize ?? KIND_BY_TAG.find(([pattern]) => pattern.test(tag))?.[1] ?? 'other';
}
