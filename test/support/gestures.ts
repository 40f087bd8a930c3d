import { fireEvent } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import type { TestInstance } from 'test-renderer';
import { advanceTimers, runUntilIdle } from './renderApp';

type GestureType = 'Pan' | 'Pinch' | 'Tap';
type GestureEvent = Record<string, number>;

const ANIMATION_MILLISECONDS = 500;

/** Returns the nearest gesture of `type` that a detector around `element` has. */
function getGesture(element: TestInstance, type: GestureType) {
  for (let fiber = element.unstable_fiber; fiber; fiber = fiber.return) {
    const gesture = fiber.memoizedProps?.gesture;
    const match = (gesture?.gestures ?? [gesture]).find(
      (candidate?: { type: string }) =>
        candidate?.type === `${type}GestureHandler`,
    );
    if (match) {
      return match;
    }
  }
  throw new Error(`No gesture of type ${type} encloses the element`);
}

/** A disabled gesture ignores the events, as it does on a phone. */
export async function performGesture(
  element: TestInstance,
  type: GestureType,
  startEvent: GestureEvent,
  endEvent = startEvent,
): Promise<void> {
  const controller = createGestureController(getGesture(element, type));
  await runUntilIdle(() => {
    controller.begin(startEvent);
    controller.activate(startEvent);
    if (type !== 'Tap') {
      controller.update(startEvent);
      controller.update(endEvent);
    }
    controller.end(endEvent);
  });
  await advanceTimers(ANIMATION_MILLISECONDS);
}

/** A negative `translationX` moves to the left. */
export function swipe(
  element: TestInstance,
  translationX: number,
  velocityX = 0,
): Promise<void> {
  return performGesture(
    element,
    'Pan',
    { translationX: 0 },
    { translationX, velocityX },
  );
}

/** Gives a zoomable photo a 400 by 300 viewport, and returns its views. */
export async function layOutPhoto(
  photo: TestInstance,
): Promise<{ viewport: TestInstance; content: TestInstance }> {
  const [viewport] = photo.queryAll(({ props }) => props.onLayout);
  await fireEvent.layout(viewport!, { width: 400, height: 300 });
  return {
    viewport: viewport!,
    content: viewport!.children[0] as TestInstance,
  };
}

export function expectZoom(
  content: TestInstance,
  { scale, x = 0, y = 0 }: { scale: number; x?: number; y?: number },
): void {
  expect(content).toHaveAnimatedStyle({
    transform: [{ translateX: x }, { translateY: y }, { scale }],
  });
}
