import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import type { ScenarioName } from '../../dev/scenarios/scenarios';
import type { CatSeed } from '../../dev/scenarios/seedCat';

const START_TIME = '2027-01-10T15:00:00';
const STARTUP_TIMEOUT_MS = 240_000;

/** Drives the app in the browser preview. */
export class App {
  /** The texts of the confirmation dialogs so far. Each is accepted. */
  readonly dialogMessages: string[] = [];

  constructor(readonly page: Page) {}

  /** Loads `path`, and sets the clock to 15:00 on 2027-01-10. */
  async open(path = '/') {
    await this.page.goto(path, { timeout: STARTUP_TIMEOUT_MS });
    await this.page.addStyleTag({
      content: '[data-testid=dev-menu-button], .__expo_fast_refresh { display: none !important }',
    });
    await this.page.waitForFunction(() => 'tabbyweight' in globalThis, null, { timeout: STARTUP_TIMEOUT_MS });
    await this.setTime(START_TIME);
  }

  setTime(localTime: string) {
    return this.page.evaluate((time) => tabbyweight.services.clock.setTime(new Date(time)), localTime);
  }

  loadScenario(name: ScenarioName) {
    return this.page.evaluate((scenarioName) => tabbyweight.loadScenario(scenarioName), name);
  }

  seedCat(seed: CatSeed = {}) {
    return this.page.evaluate((catSeed) => tabbyweight.seedCat(catSeed), seed);
  }

  setPreferences(valuesByKey: Record<string, unknown>) {
    return this.page.evaluate((values) => tabbyweight.services.preferences.setMany(values), valuesByKey);
  }

  navigate(path: string) {
    return this.page.evaluate((href) => tabbyweight.router.navigate(href), path);
  }

  press(name: string | RegExp, role: 'button' | 'radio' | 'tab' | 'switch' = 'button') {
    return this.page.getByRole(role, { name, exact: true }).click();
  }

  enterText(label: string, text: string) {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Sets the date or time field that has `label`. */
  async pickValue(label: string, value: string) {
    const field = this.page.getByRole('button', { name: `${label}: ` });
    await field.click();
    await this.page.getByLabel(`${label} picker`).fill(value);
    await field.click();
  }

  expectText(text: string | RegExp) {
    return expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async expectNoAxeViolations() {
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .analyze();
    expect
      .soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)))
      .toEqual([]);
  }
}

/** Provides the opened `app`, and fails on a console error or on a request that leaves the local server. */
export const test = base.extend<{ app: App }>({
  async app({ page, baseURL }, runTest) {
    const failures: string[] = [];
    const app = new App(page);
    page.on('console', (message) => message.type() === 'error' && failures.push(message.text()));
    page.on('pageerror', (error) => failures.push(error.message));
    page.on('dialog', (dialog) => {
      app.dialogMessages.push(dialog.message());
      void dialog.accept();
    });
    await page.route(
      (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
      (route) => {
        failures.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await app.open();
    await runTest(app);
    expect(failures).toEqual([]);
  },
});

export { expect };
