import { Dimensions } from 'react-native';

interface TextProps {
  readonly allowFontScaling?: boolean;
  readonly maxFontSizeMultiplier?: number;
}

interface Fiber {
  readonly memoizedProps: TextProps | null;
  readonly return: Fiber | null;
}

/** React Native's `Text` and `TextInput` are this close above their element. */
const MAX_FIBER_DEPTH = 5;

/** Reads the text's own limit from React, because the DOM does not show it. */
function getMaxScale(element: Element): number {
  const entry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  );
  let fiber: Fiber | null = entry?.[1] ?? null;
  for (let depth = 0; fiber && depth < MAX_FIBER_DEPTH; depth++) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier !== undefined) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return 1;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const scale = Math.min(fontScale, getMaxScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.dataset.isScaled = 'true';
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

/** Imitates the system's text size setting, which browsers do not have. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>(
        ':is([dir], input, textarea):not([data-is-scaled])',
      )
      .forEach((element) => scaleText(element, fontScale));
  }).observe(document.body, { childList: true, subtree: true });
}
