import { createContext } from 'react';

import type { MapCanvas } from '@/components/map/MapCanvas';

/** The map that the entry point handed in. Null when this build cannot show one. */
export const MapCanvasContext = createContext<{ Canvas: MapCanvas } | null>(null);
