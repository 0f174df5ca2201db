import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import type { Demo } from '../demo/seed';
import { ROOT_DIR } from '../paths';
import type { Hands } from './scene';

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;
const SETTLE_MS = 500;

interface Texts {
  [key: string]: string | Texts;
}

function pairs(english: Texts, other: Texts): [string, string][] {
  return Object.entries(english).flatMap(([key, text]) =>
    typeof text === 'string' ? [[text, other[key] as string]] : pairs(text, other[key] as Texts),
  );
}

function dictionaryInto(language: string): [string, string][] {
  const locales = path.join(ROOT_DIR, 'client/src/locales');
  const read = (...parts: string[]): Texts => JSON.parse(readFileSync(path.join(locales, ...parts), 'utf8'));
  const files = readdirSync(path.join(locales, 'en')).filter((file) => file.endsWith('.json'));
  return files.flatMap((file) => pairs(read('en', file), read(language, file)));
}

export function createHands(page: Page, demo: Demo, language: string, folder: string): Hands {
  const dictionary = dictionaryInto(language);

  function patternOf(name: string): string {
    const translations = dictionary.filter(([english]) => english === name).map(([, other]) => other);
    return [name, ...translations].map((text) => text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')).join('|');
  }

  async function settle(): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    await page
      .getByLabel(new RegExp(`^(${patternOf('Loading')})$`))
      .first()
      .waitFor({ state: 'hidden' });
  }

  async function tap(name: string): Promise<void> {
    const [exact, partial] = [`^(${patternOf(name)})$`, patternOf(name)].map((pattern) =>
      CONTROLS.map((role) => page.getByRole(role, { name: new RegExp(pattern) })).reduce((all, next) => all.or(next)),
    );
    await partial?.first().waitFor();
    await settle();
    const matches = (await exact?.count()) ? exact : partial;
    // A sheet lies over its screen, and comes last in the page.
    const isSheetOpen = (await page.locator('[aria-modal], dialog').count()) > 0;
    await (isSheetOpen ? matches?.and(page.locator('[aria-modal] *, dialog *')) : matches)?.first().click();
  }

  return {
    page,
    demo,
    async tap(...names) {
      for (const name of names) await tap(name);
    },
    type: (label, text) =>
      page
        .getByRole('textbox', { name: new RegExp(`^(${patternOf(label)})$`) })
        .last()
        .fill(text),
    async scrollDown(points) {
      // In the gutter, no input or map takes the wheel.
      await page.mouse.move(8, 300);
      await page.mouse.wheel(0, points);
    },
    async shoot(name) {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await settle();
        await page.screenshot({ path: path.join(folder, `${name}-${colorScheme}.png`) });
      }
    },
  };
}
