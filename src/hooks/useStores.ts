import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Stores } from '@/state/stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores needs a StoresContext above it.');
  return stores;
}

function hookFor<State>(storeOf: (stores: Stores) => StoreApi<State>) {
  return function useValue<Value>(pick: (state: State) => Value): Value {
    return useStore(storeOf(useStores()), pick);
  };
}

export const useCamera = hookFor((stores) => stores.camera);
export const useDevice = hookFor((stores) => stores.device);
export const useFires = hookFor((stores) => stores.fires);
export const useHistory = hookFor((stores) => stores.history);
export const useHotspots = hookFor((stores) => stores.hotspots);
export const useLocate = hookFor((stores) => stores.locate);
export const useNotices = hookFor((stores) => stores.notices);
export const usePanels = hookFor((stores) => stores.panels);
export const usePerimeters = hookFor((stores) => stores.perimeters);
export const usePlaces = hookFor((stores) => stores.places);
export const useRefresh = hookFor((stores) => stores.refresh);
export const useSearch = hookFor((stores) => stores.search);
export const useSettings = hookFor((stores) => stores.settings);
