import type { Page } from 'playwright-core';
import type { Demo } from '../demo/seed';
import type { TEST_LOGINS } from '../logins';

/** Acts as a person does. Names are the app's English texts, and are looked up when the app runs in German. */
export interface Hands {
  page: Page;
  demo: Demo;
  /** Presses the first visible control with this name or, failing that, whose name contains it. */
  tap(...names: string[]): Promise<void>;
  type(label: string, text: string): Promise<void>;
  scrollDown(points: number): Promise<void>;
  /** Saves the screen in light and dark. */
  shoot(name: string): Promise<void>;
}

/** A walk through some screens, on the demo data. */
export interface Scene {
  name: string;
  /** Signed out, if absent. */
  as?: keyof typeof TEST_LOGINS;
  /** A deep link's path to start from. */
  link?: (demo: Demo) => string | Promise<string>;
  play(hands: Hands): Promise<void>;
}
