import { type ComponentProps, createContext, type RefObject, useCallback, useState } from 'react';
import type { View } from 'react-native';

import type { MapCanvasHandle } from '@/components/map/MapCanvas';
import { SECOND } from '@/constants/time';
import { useStores } from '@/hooks/useStores';
import { centreOn, isSameCamera, toScreen } from '@/models/map/camera';

import type { Shareable } from './Shareable';
import { ShareCard } from './ShareCard';

/** Time for the map to take the user's dot and rings off, and to bring the subject back. */
const REDRAW_MS = 150;
const MOVE_MS = 700;
const STALL_TIMEOUT = 5 * SECOND;

/** Resolves with the URI of a subject's card, or with null if making it failed or stalled. */
type MakeCard = (subject: Shareable) => Promise<string | null>;

export const CardMakerContext = createContext<MakeCard>(async () => null);

const after = (delay: number) => new Promise<null>((resolve) => setTimeout(resolve, delay, null));

/** While `posing`, the map must show nothing personal. `card` is drawn out of sight, under it. */
export function useCardMaker(canvasRef: RefObject<MapCanvasHandle | null>) {
  const { camera, services } = useStores();
  const [posing, setPosing] = useState(false);
  const [card, setCard] = useState<ComponentProps<typeof ShareCard> | null>(null);

  const makeCard = useCallback<MakeCard>(
    async (subject) => {
      const { sharing } = services;
      let snapshot: Promise<string> | undefined;
      let abandoned = false;

      async function compose(): Promise<string | null> {
        const { viewport, covered } = camera.getState();
        const centred = centreOn(subject.position, viewport!.zoom, covered);
        const inPlace = isSameCamera(centred, viewport!);
        if (!inPlace) camera.moveTo(centred);
        await after(inPlace ? REDRAW_MS : MOVE_MS);

        const view = camera.getState().viewport!;
        const uri = await (snapshot = canvasRef.current?.snapshot());
        if (!uri || abandoned) return null;
        const map = {
          uri,
          width: view.width,
          height: view.height,
          ...toScreen(view, subject.position),
        };
        return sharing.capture(
          await new Promise<View>((onReady, onError) =>
            setCard({ subject, map, onReady, onError }),
          ),
        );
      }

      setPosing(true);
      const imageUri = await Promise.race([compose().catch(() => null), after(STALL_TIMEOUT)]);
      abandoned = true;
      setPosing(false);
      setCard(null);
      snapshot?.then(sharing.discard, () => {});
      return imageUri;
    },
    [camera, services, canvasRef],
  );

  return { makeCard, posing, card: card && <ShareCard {...card} /> };
}
