import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { Box } from '@/models/geo/box';
import {
  type Camera,
  fitBox,
  type Insets,
  isSameCamera,
  type Size,
  type Viewport,
  viewportOf,
} from '@/models/map/camera';

/** Something to keep in the uncovered part of the map. */
export interface Subject {
  box: Box;
  maxZoom?: number;
}

interface CameraState {
  /** Null until the map has a size. */
  viewport: Viewport | null;
  target: Camera | null;
  size: Size | null;
  covered: Insets;
}

export type CameraStore = ReturnType<typeof createCameraStore>;

export function createCameraStore(home: Box) {
  const covered = { top: 0, right: 0, bottom: 0, left: 0 };
  const store = createStore<CameraState>(() => ({
    viewport: null,
    target: null,
    size: null,
    covered,
  }));
  /** Kept in view while sheets open and resize, until the user takes over. */
  let subject: Subject | null = { box: home };

  function aim(): void {
    const state = store.getState();
    const { size } = state;
    if (!subject || !size) return;
    const target = fitBox(subject.box, size, state.covered, subject.maxZoom);
    if (state.viewport && isSameCamera(target, state.viewport)) return;
    store.setState({ target, viewport: viewportOf(target, size) });
  }

  return {
    ...store,

    show(wanted: Subject): void {
      subject = wanted;
      aim();
    },

    moveTo({ lat, lon, zoom }: Camera): void {
      const { size } = store.getState();
      subject = null;
      if (size)
        store.setState({
          target: { lat, lon, zoom },
          viewport: viewportOf({ lat, lon, zoom }, size),
        });
    },

    /** The returned function brings the map back to where it is now. */
    bookmark(): () => void {
      const { viewport, size } = store.getState();
      return () => {
        if (!subject && store.getState().size === size)
          store.setState({ viewport, target: viewport && { ...viewport } });
      };
    },

    /** Leaves the map where it is when the subject's sheet goes away. */
    release(): void {
      subject = null;
    },

    laidOut(size: Size, insets: Insets): void {
      const before = store.getState();
      if (!shallow(before.covered, insets)) store.setState({ covered: insets });
      if (!shallow(before.size, size)) {
        store.setState({ size, viewport: before.viewport && viewportOf(before.viewport, size) });
      }
      aim();
    },

    moved(camera: Camera): void {
      const { viewport, size } = store.getState();
      if (!viewport || !size || isSameCamera(camera, viewport)) return;
      subject = null;
      store.setState({ viewport: viewportOf(camera, size) });
    },
  };
}
