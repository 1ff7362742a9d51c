import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

import type { MapCanvas, MapCanvasProps } from '@/components/map/MapCanvas';

import { type MountedMap, mountMap } from './browser/mountMap';
import './browser/map.css';

/** A Leaflet map for the browser. `origin` is a server that mounts `serveBaseMap`. */
export function createBrowserMap(origin: string): MapCanvas {
  return function BrowserMap({ ref, ...props }: MapCanvasProps) {
    const container = useRef<HTMLDivElement>(null);
    const mounted = useRef<MountedMap>(null);

    useLayoutEffect(() => {
      if (mounted.current) mounted.current.update(props);
      else mounted.current = mountMap(container.current!, origin, props);
    });
    useLayoutEffect(
      () => () => {
        mounted.current?.remove();
        mounted.current = null;
      },
      [],
    );
    useImperativeHandle(ref, () => ({ snapshot: async () => mounted.current!.snapshot() }), []);

    return <div ref={container} data-testid="map" />;
  };
}
