import { join } from 'node:path';
import type { Locator, Page } from 'playwright-core';
import type { PhoneDriver } from '../preview/driver/phoneDriver';
import { findUnlabeledControls } from './scanAccessibility';
import type { PhoneVariant } from './variants';

const KEYBOARD_HEIGHT = 336;
const SMALL_KEYBOARD_HEIGHT = 253;
const ANIMATION_MILLISECONDS = 450;
const SAVED_TOAST = /^Saved /;

export interface Scenario {
  readonly name: string;
  readonly hasSampleData: boolean;
  run(session: ScreenshotSession): Promise<void>;
}

/** One phone, with the actions that screenshot scenarios share. */
export class ScreenshotSession {
  readonly page: Page;
  readonly accessibilityFindings: string[] = [];

  constructor(
    readonly phone: PhoneDriver,
    private readonly variant: PhoneVariant,
    private readonly outputDirectory: string,
  ) {
    this.page = phone.page;
  }

  /** Saves the current state, light and dark, and scans it for labels. */
  async saveScreenshots(stateName: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_MILLISECONDS);
    await this.page.waitForFunction(
      '[...document.images].every((image) => image.complete)',
    );
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.waitForTimeout(100);
      const fileName = `${stateName}.${this.variant.name}.${colorScheme}.png`;
      await this.page.screenshot({
        path: join(this.outputDirectory, fileName),
      });
    }
    for (const finding of await findUnlabeledControls(this.page)) {
      this.accessibilityFindings.push(`${stateName}: ${finding}`);
    }
  }

  getControl(name: string | RegExp): Locator {
    const options = { name, exact: true };
    return (['button', 'radio', 'switch', 'tab', 'link'] as const)
      .map((role) => this.page.getByRole(role, options))
      .reduce((locator, other) => locator.or(other))
      .first();
  }

  async pressControl(name: string | RegExp): Promise<void> {
    await this.getControl(name).click();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async waitForToastToClose(): Promise<void> {
    await this.page.getByText(SAVED_TOAST).waitFor({ state: 'detached' });
  }

  async goBack(): Promise<void> {
    await this.pressControl(/back$/i);
  }

  async openInspection(title: string): Promise<void> {
    await this.pressControl(new RegExp(`^${title},`));
    await this.getControl('Generate report').waitFor();
  }

  async openPhoto(name: RegExp): Promise<void> {
    await this.scrollToHeading('Photos');
    await this.pressControl(name);
  }

  async scrollToHeading(name: string): Promise<void> {
    await this.page
      .getByRole('heading', { name, exact: true })
      .evaluate((element) => element.scrollIntoView());
  }

  async scrollBy(distance: number): Promise<void> {
    await this.page.mouse.move(8, this.variant.height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  async swipeLeft(target: Locator, distance: number): Promise<void> {
    const box = await target.boundingBox();
    if (!box) {
      throw new Error('The swipe target is not visible.');
    }
    const x = box.x + box.width * 0.8;
    const y = box.y + box.height / 2;
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x - distance, y, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Takes a shot with the control `name`, and waits until it is saved. */
  async capturePhoto(
    name: string | RegExp,
    sourceName?: string,
  ): Promise<void> {
    await this.pressControl(name);
    await this.phone.takeShot(sourceName);
    await this.waitForText(SAVED_TOAST);
  }

  /** The preview has no keyboard, so this shortens the viewport instead. */
  async saveKeyboardScreenshots(stateName: string): Promise<void> {
    const { width, height } = this.variant;
    const keyboardHeight =
      width > 320 ? KEYBOARD_HEIGHT : SMALL_KEYBOARD_HEIGHT;
    await this.page.setViewportSize({ width, height: height - keyboardHeight });
    await this.saveScreenshots(stateName);
    await this.page.setViewportSize({ width, height });
  }
}
