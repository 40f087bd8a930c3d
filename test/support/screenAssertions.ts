import { screen, within } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';
import type { Name } from './userActions';

export const SAVE_FAILURE = "Couldn't save, try again";

/** Asserts that the current screen shows each text exactly once. */
export function expectTexts(...texts: Name[]): void {
  for (const text of texts) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
}

export function expectNoText(text: Name): void {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}

/** The title in the native header of the top screen. */
export function getHeaderTitle(): string {
  const headers = screen.container.queryAll(
    ({ type }) => type === 'RNSScreenStackHeaderConfig',
  );
  return headers.at(-1)!.props.title;
}

export function getImages(root = screen.container): TestInstance[] {
  return root.queryAll(({ type }) => type === 'Image');
}

export function getImageUris(root?: TestInstance): string[] {
  return getImages(root).map(({ props }) => props.source.uri);
}

/** The visible texts under `root`, joined with spaces. Icons are left out. */
export function getVisibleText(root = screen.container): string {
  return within(root)
    .queryAllByText(/./)
    .map(({ children }) =>
      children.filter((child) => typeof child === 'string').join(''),
    )
    .join(' ');
}

/** The text of each small photo page in Report preview. */
export function getMiniatureTexts(): string[] {
  return screen
    .getAllByTestId('page-miniature')
    .map((page) => getVisibleText(page));
}
