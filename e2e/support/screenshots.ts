import AxeBuilder from '@axe-core/playwright';
import path from 'node:path';

import type { AppPage } from './AppPage';
import { expect, test as base } from './fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_TIME_MS = 600;

interface ScreenshotFixtures {
  /** Saves screenshots/<variant>/<name>.png, and checks the screen's accessibility. */
  capture(app: AppPage, name: string): Promise<void>;
  /** Returns `text`, repeated up to `maxLength` in the variant with the longest allowed text. */
  fitText(text: string, maxLength: number): string;
}

async function findSeriousViolations({ page }: AppPage): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // These two concern the browser's keyboard focus, which the phone does not have.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)} ${nodes[0]?.failureSummary}`);
}

export const test = base.extend<ScreenshotFixtures>({
  capture: async ({ language, colorScheme }, provide, testInfo) => {
    await provide(async (app, name) => {
      await app.page.waitForTimeout(ANIMATION_TIME_MS);
      await app.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, testInfo.project.name, `${name}.png`) });
      // One run per language and one per theme cover every label and every contrast.
      if ((language === 'ar') === (colorScheme === 'light'))
        expect.soft(await findSeriousViolations(app), name).toEqual([]);
    });
  },
  fitText: async ({ usesLongestText }, provide) => {
    await provide((text, maxLength) =>
      usesLongestText ? `${text} `.repeat(maxLength).slice(0, maxLength).trim() : text,
    );
  },
});

export { expect };
