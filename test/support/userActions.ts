import { fireEvent, screen, within } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';
import { PRESS_DELAY_MILLISECONDS } from '../../src/hooks/useIsPressDelayOver';
import { advanceTimers, runUntilIdle } from './renderApp';

const DOUBLE_TAP_GAP_MILLISECONDS = 300;

export type Name = string | RegExp;

export function queryDialog(): TestInstance | null {
  const dialogs = screen.container.queryAll(({ type }) => type === 'Modal');
  return dialogs.at(-1) ?? null;
}

/** Queries what a finger can reach: the open dialog, or else the screen. */
export function withinTopLayer(): ReturnType<typeof within> {
  return within(queryDialog() ?? screen.container);
}

export function getButton(name: Name): TestInstance {
  return withinTopLayer().getByRole('button', { name });
}

export function queryButton(name: Name): TestInstance | null {
  return withinTopLayer().queryByRole('button', { name });
}

export function getRadio(name: Name): TestInstance {
  return withinTopLayer().getByRole('radio', { name });
}

export function getSwitch(name: Name): TestInstance {
  return withinTopLayer().getByRole('switch', { name });
}

export function getField(label: string): TestInstance {
  return withinTopLayer().getByLabelText(label);
}

/** A user reads a button that has just appeared before pressing it. */
async function waitForPressDelay(element: TestInstance): Promise<void> {
  if (element.props.accessibilityState?.disabled) {
    await advanceTimers(PRESS_DELAY_MILLISECONDS);
  }
}

/** A name selects a button. */
export async function press(target: Name | TestInstance): Promise<void> {
  const isName = typeof target === 'string' || target instanceof RegExp;
  const element = isName ? getButton(target) : target;
  await waitForPressDelay(element);
  return runUntilIdle(() => fireEvent.press(element));
}

/** The second tap of a double tap, on a button that the first one revealed. */
export async function pressImmediately(name: Name): Promise<void> {
  await advanceTimers(DOUBLE_TAP_GAP_MILLISECONDS);
  return runUntilIdle(() => fireEvent.press(getButton(name)));
}

/** Both taps arrive before the next render, as they can on a busy phone. */
export async function pressTwice(name: Name): Promise<void> {
  const button = getButton(name);
  await waitForPressDelay(button);
  // `fireEvent` is asynchronous, so the first tap's work could finish first.
  return runUntilIdle(() => {
    button.props.onClick({});
    button.props.onClick({});
  });
}

/** Focuses the field and replaces its text. The field keeps the focus. */
export function enterText(label: string, text: string): Promise<void> {
  const field = getField(label);
  return runUntilIdle(async () => {
    await fireEvent(field, 'focus');
    await fireEvent.changeText(field, text);
  });
}

export function blurField(label: string): Promise<void> {
  return runUntilIdle(() => fireEvent(getField(label), 'blur'));
}

export function performAccessibilityAction(
  element: TestInstance,
  actionName: string,
): Promise<void> {
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  return runUntilIdle(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}
