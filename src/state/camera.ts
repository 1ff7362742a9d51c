import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import { type Box, boxOf } from '@/models/geo/box';
import {
  type Camera,
  centreOn,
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
  let clippedHeight = 0;

  function fitSubject(): void {
    const state = store.getState();
    const { size } = state;
    if (!subject || !size) return;
    const target = fitBox(subject.box, size, state.covered, subject.maxZoom);
    if (state.viewport && isSameCamera(target, state.viewport)) return;
    store.setState({ target, viewport: viewportOf(target, size, clippedHeight) });
  }

  return {
    ...store,

    show(wanted: Subject): void {
      subject = wanted;
      fitSubject();
    },

    moveTo({ lat, lon, zoom }: Camera): void {
      const { size } = store.getState();
      subject = null;
      if (size)
        store.setState({
          target: { lat, lon, zoom },
          viewport: viewportOf({ lat, lon, zoom }, size, clippedHeight),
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

    /** Keeps the centre of the uncovered area centred through layout changes, unless a subject is set. */
    lockVisibleCentre(): void {
      const { viewport, covered: insets } = store.getState();
      if (!viewport || subject) return;
      const mirroredInsets = {
        top: insets.bottom,
        right: insets.left,
        bottom: insets.top,
        left: insets.right,
      };
      const visibleCentre = centreOn(viewport, viewport.zoom, mirroredInsets);
      subject = { box: boxOf([visibleCentre]), maxZoom: viewport.zoom };
    },

    /** Leaves the map where it is when the subject's sheet goes away. */
    release(): void {
      subject = null;
    },

    /** The lowest `hiddenHeight` points of the canvas are neither counted nor fetched. */
    setLayout(size: Size, insets: Insets, hiddenHeight = 0): void {
      const previous = store.getState();
      const isResized = !shallow(previous.size, size);
      const needsNewViewport = isResized || hiddenHeight !== clippedHeight;
      clippedHeight = hiddenHeight;
      if (!shallow(previous.covered, insets)) store.setState({ covered: insets });
      if (isResized) store.setState({ size });
      // This goes first, so that no intermediate viewport triggers a fetch.
      fitSubject();
      const { viewport } = store.getState();
      if (needsNewViewport && viewport && viewport === previous.viewport)
        store.setState({ viewport: viewportOf(viewport, size, clippedHeight) });
    },

    moved(camera: Camera): void {
      const { viewport, size } = store.getState();
      if (!viewport || !size || isSameCamera(camera, viewport)) return;
      subject = null;
      store.setState({ viewport: viewportOf(camera, size, clippedHeight) });
    },
  };
}
