import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';

export interface TextColors {
  readonly text: string;
  readonly color: string;
  readonly backgroundColor: string;
}

function getStyle({ props }: TestInstance): Record<string, string | undefined> {
  return StyleSheet.flatten(props.style) ?? {};
}

function getBackgroundColor(element: TestInstance | null): string {
  if (element === null) {
    throw new Error('No ancestor of the text has a backgroundColor');
  }
  // The native header takes its color as a prop.
  const backgroundColor =
    getStyle(element).backgroundColor ??
    element.props.backgroundColor ??
    'transparent';
  return backgroundColor === 'transparent'
    ? getBackgroundColor(element.parent)
    : backgroundColor;
}

function listColors(element: TestInstance): TextColors[] {
  const { placeholder, placeholderTextColor, value, children } = element.props;
  const backgroundColor = getBackgroundColor(element);
  const color = getStyle(element).color!;
  const colors = [{ text: String(value ?? children), color, backgroundColor }];
  return placeholder
    ? [
        ...colors,
        { text: placeholder, color: placeholderTextColor, backgroundColor },
      ]
    : colors;
}

/** The colors of every mounted text and input, on its nearest background. */
export function listTextColors(): TextColors[] {
  return screen.container
    .queryAll(({ type }) => type === 'Text' || type === 'TextInput')
    .filter((element) => getStyle(element).fontFamily !== 'Ionicons')
    .flatMap(listColors);
}
