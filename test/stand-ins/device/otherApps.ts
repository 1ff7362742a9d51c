import type { Position } from '@/models/geo/position';
import type { Links } from '@/services/device/links';
import type { Draft, ShareChannel, Sharing } from '@/services/device/sharing';

// These only take notes. To make one fail or stall, spy on its service.

export function createLinksStandIn() {
  const copied: string[] = [];
  const opened: (string | (Position & { label: string }))[] = [];
  const service: Links = {
    copy: async (text) => void copied.push(text),
    open: async (url) => void opened.push(url),
    openInMaps: async ({ lat, lon }, label) => void opened.push({ lat, lon, label }),
    openSettings: async () => void opened.push('app-settings:'),
  };
  return { service, copied, opened };
}

export function createSharingStandIn() {
  const sent: (Draft & { channel: ShareChannel })[] = [];
  const discarded: string[] = [];
  let cards = 0;
  const service: Sharing = {
    channels: async () => ['sheet', 'email', 'message', 'text'],
    capture: async () => `file:///cards/${++cards}.png`,
    send: async (channel, draft) => void sent.push({ channel, ...draft }),
    discard: (uri) => void discarded.push(uri),
  };
  return { service, sent, discarded };
}
