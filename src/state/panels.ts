import { createStore } from 'zustand/vanilla';

import { type PanelEvent, type PanelStack, reducePanels } from '@/models/panels';

interface PanelState {
  stack: PanelStack;
  /** The list of fires stands in for the map while no sheet is open. */
  listed: boolean;
}

export function createPanelStore() {
  const store = createStore<PanelState>(() => ({ stack: [], listed: false }));
  return {
    ...store,
    record: (event: PanelEvent) =>
      store.setState(({ stack }) => ({ stack: reducePanels(stack, event) })),
    setListed: (listed: boolean) => store.setState({ listed }),
  };
}
