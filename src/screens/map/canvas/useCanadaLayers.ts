import { useHotspots, usePerimeters, useSettings } from '@/hooks/useStores';

const NONE = [] as const;

/** What is drawn of the Canadian layers. They describe today, so History hides them. */
export function useCanadaLayers() {
  const showsHotspots = useSettings((s) => s.canadaHotspots && s.viewMode.mode === 'live');
  const showsPerimeters = useSettings((s) => s.canadaPerimeters && s.viewMode.mode === 'live');
  return {
    hotspots: useHotspots(({ items }) => (showsHotspots ? items : NONE)),
    perimeters: usePerimeters(({ items }) => (showsPerimeters ? items : NONE)),
  };
}
