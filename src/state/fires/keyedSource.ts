import { reasonOf, ServiceFailure } from '@/models/failure';
import type { FireSource } from '@/services/firms/fireSource';

import type { SettingsStore } from '../settings';

/** FIRMS also says "invalid key" when a key is over quota, so one that has worked is believed. */
export function trustProvenKeys(firms: FireSource, settings: SettingsStore): FireSource {
  async function judge<Reply>(mapKey: string | null, pending: Promise<Reply>): Promise<Reply> {
    const isProven = () => mapKey === settings.getState().provenMapKey;
    try {
      const reply = await pending;
      if (mapKey && !isProven()) settings.change({ provenMapKey: mapKey });
      return reply;
    } catch (error) {
      throw reasonOf(error) === 'badKey' && isProven() ? new ServiceFailure('quota') : error;
    }
  }

  return {
    detections: (request, signal) =>
      judge(
        request.via.kind === 'area' ? request.via.mapKey : null,
        firms.detections(request, signal),
      ),
    availability: (mapKey, signal) => judge(mapKey, firms.availability(mapKey, signal)),
    checkKey: (mapKey) => judge(mapKey, firms.checkKey(mapKey)),
  };
}
