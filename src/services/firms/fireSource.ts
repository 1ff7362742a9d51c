import type { Availability } from '@/models/coverage/availability';
import type { FireRequest } from '@/models/coverage/plan';
import type { Batch } from '@/models/fires/batch';
import type { Block } from '@/models/fires/block';

export interface FireReply extends Pick<Batch, 'rowCount' | 'skippedRows' | 'newestAt'> {
  blocks: Block[];
}

/** Each call rejects with a ServiceFailure unless the service gave a real answer. */
export interface FireSource {
  detections(request: FireRequest, signal?: AbortSignal): Promise<FireReply>;
  availability(mapKey: string, signal?: AbortSignal): Promise<Availability>;
  checkKey(mapKey: string): Promise<void>;
}
