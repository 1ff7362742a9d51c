import type MapView from 'react-native-maps';

import { type Camera, isSameCamera, viewportOf } from '@/models/map/camera';

import type { Frame, MapProvider } from './MapProvider';

const FLIGHT_MS = 400;

interface Course {
  target: Camera;
  animated: boolean;
  frame: Frame;
  /** How often the map has said that it is ready. Android says so on each return to its tab. */
  starts: number;
}

/** Sends a native map to each new target, and otherwise keeps it where it came to rest. */
export function createCameraPilot(provider: MapProvider, first: Course) {
  let course = first;
  let resting = first.target;
  let state: 'resting' | 'dragged' | 'travelling' = 'travelling';
  // Android runs a batch's commands before its props, and new padding then ends a flight.
  let mayStopShort = false;

  const isAt = (a: Camera, b: Camera) => isSameCamera(a, viewportOf(b, course.frame));

  function travel(map: MapView, animated: boolean) {
    state = 'travelling';
    provider.move(map, course.target, course.frame, animated ? FLIGHT_MS : 0);
  }

  /** Undoes a move that the map made of its own accord. */
  function holdStill(map: MapView) {
    if (state !== 'resting') return;
    provider.move(map, resting, course.frame, 0);
    // Its rest must not pass for the end of a flight that starts meanwhile.
    mayStopShort = true;
  }

  /** Returns true if the map is already at a new target, when no rest may follow. */
  function steer(map: MapView, next: Course): boolean {
    const restarted = next.starts !== course.starts;
    const reframed = JSON.stringify(next.frame) !== JSON.stringify(course.frame);
    const retargeted = next.target !== course.target;
    course = next;
    mayStopShort ||= reframed;
    // Android slides the map under new padding.
    if (restarted || reframed) holdStill(map);
    if (retargeted && state === 'resting' && isAt(next.target, resting)) {
      // Apple does not tell of a drag, so the map may be gliding away.
      holdStill(map);
      return true;
    }
    if (retargeted || (state === 'travelling' && (restarted || reframed))) {
      travel(map, next.animated && !restarted);
    }
    return false;
  }

  /** Where the map came to rest, unless that is no news or it has been sent on since. */
  async function rest(map: MapView): Promise<Camera | undefined> {
    const { target } = course;
    // A map that is going away does not answer.
    const camera = await provider.read(map, course.frame).catch(() => undefined);
    if (!camera || target !== course.target) return undefined;
    const stoppedShort = mayStopShort && state === 'travelling' && !isAt(camera, course.target);
    const moved = !isAt(camera, resting);
    resting = camera;
    state = 'resting';
    mayStopShort = false;
    if (stoppedShort) travel(map, course.animated);
    return moved || !stoppedShort ? camera : undefined;
  }

  function yieldToUser() {
    state = 'dragged';
  }

  return { steer, rest, holdStill, yieldToUser };
}
