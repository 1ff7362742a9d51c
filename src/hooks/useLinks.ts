import type { Position } from '@/models/geo/position';

import { useStores } from './useStores';

/** The ways out of the app, each of which tells the user if it failed. */
export function useLinks() {
  const { services, notices } = useStores();
  const { links } = services;
  const fail = () => notices.tell({ kind: 'actionFailed' });
  return {
    copy: (text: string) => links.copy(text).then(() => notices.tell({ kind: 'copied' }), fail),
    open: (url: string) => links.open(url).catch(fail),
    openInMaps: (position: Position, label: string) =>
      links.openInMaps(position, label).catch(fail),
    openSettings: () => links.openSettings().catch(fail),
  };
}
