import type { CDPSession, Page } from '@playwright/test';
import { createStandIn } from '../../src/mocks/createStandIn';
import { keyIds } from '../../src/mocks/keyIds';
import { snapshotAt, storageKey, toEntries } from '../../src/mocks/records';
import { centreOf, Finger } from './Finger';

declare const pageClock: {
  shortestHeld: number;
  sleep(span: number): Promise<void>;
  pass(span: number): void;
};

/** The web build in one page, with the stand-in as its only way out. */
export class App {
  /** How far the page's clock is ahead of the real one. */
  private skew = 0;
  private lastKey = '';
  readonly standIn = createStandIn(() => this.now());
  readonly finger: Finger;
  /** Every request for another origin. */
  readonly outbound: { method: string; url: string; headers: Record<string, string> }[] = [];

  private constructor(
    readonly page: Page,
    readonly session: CDPSession,
    readonly url: string
  ) {
    this.finger = new Finger(page, session);
  }

  static async attach(page: Page, url: string) {
    const app = new App(page, await page.context().newCDPSession(page), url);
    await page.addInitScript({ path: 'e2e/support/pageClock.js' });
    await page.route(
      (target) => target.origin !== url,
      async (route) => {
        const request = route.request();
        app.outbound.push({
          method: request.method(),
          url: request.url(),
          headers: await request.allHeaders(),
        });
        const isRates = request.url() === 'https://open.er-api.com/v6/latest/USD';
        const reply = isRates ? await app.standIn.reply() : null;
        const headers = { 'Access-Control-Allow-Origin': '*' };
        await (reply ? route.fulfill({ ...reply, headers }) : route.abort('internetdisconnected'));
      }
    );
    return app;
  }

  now = () => Date.now() + this.skew;

  id = (testId: string) => this.page.getByTestId(testId);

  /** Fills storage, then opens the app. Unless a test says otherwise, the rates are fresh. */
  async launch(records: Record<string, unknown> = {}, path = '/') {
    await this.page.goto(`${this.url}/metadata.json`);
    await this.page.evaluate(
      (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
      toEntries({ snapshot: snapshotAt(this.now()), ...records })
    );
    await this.open(path);
  }

  async open(path = '/') {
    await this.page.goto(this.url + path);
    await this.page.getByRole('button').first().waitFor();
  }

  /** For a test that allows the service worker, before it cuts the connection. */
  waitForOfflineCopy() {
    return this.page.waitForFunction(() => navigator.serviceWorker.controller);
  }

  async relaunch() {
    await this.page.reload();
    await this.page.getByRole('button').first().waitFor();
  }

  stored(name: string) {
    return this.page.evaluate(
      (key) => JSON.parse(localStorage.getItem(key) ?? '{}').data,
      storageKey(name)
    );
  }

  /** Stores records as another tab would. */
  storeElsewhere(records: Record<string, unknown>) {
    return this.page.evaluate((entries) => {
      entries.forEach(([key, value]) => localStorage.setItem(key, value));
      dispatchEvent(new StorageEvent('storage'));
    }, toEntries(records));
  }

  /** No Next is half of a double tap. */
  async type(keys: string) {
    for (const id of keyIds(keys)) {
      if (id === 'key-next' && this.lastKey === id) await this.pause();
      await this.id(id).tap();
      this.lastKey = id;
    }
  }

  /** Pastes it into a field, as no user's browser has been granted the clipboard. */
  async clipboard() {
    const field = await this.page.evaluateHandle(() => {
      const input = document.createElement('input');
      input.style.cssText = 'position:fixed;top:0';
      return document.body.appendChild(input);
    });
    await field.press('ControlOrMeta+V');
    return field.evaluate((input) => (input.remove(), input.value));
  }

  async add(code: string) {
    await this.id('open-add').tap();
    await this.id('search').fill(code);
    await this.id(`option-${code}`).tap();
  }

  /** From the quote's choices to its fields. */
  async startQuote(purpose: string, ...codes: string[]) {
    await this.tapAndPause(`quote-${purpose}`);
    for (const code of codes) {
      await this.id('search').fill(code);
      await this.tapAndPause(`option-${code}`);
    }
  }

  setVisibility(state: 'hidden' | 'visible') {
    return this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }

  /** Moves the date without firing timers, as happens to a suspended app. */
  async shiftClock(span: number) {
    this.skew += span;
    await this.page.evaluate((skew) => sessionStorage.setItem('skew', `${skew}`), this.skew);
  }

  /** Lets time pass on screen, which fires the long timers that fall due. */
  async wait(span: number) {
    await this.shiftClock(span);
    await this.page.evaluate((each) => pageClock.pass(each), span);
  }

  /** Long enough that the next tap in the same spot is not half of a double tap. */
  pause() {
    return this.page.evaluate(() => pageClock.sleep(400));
  }

  async tapAndPause(...testIds: string[]) {
    for (const testId of testIds) {
      await this.id(testId).tap();
      await this.pause();
    }
  }

  /** While it runs, no stall can stretch two touches further apart than a double tap's. */
  async inAnInstant(touches: () => Promise<unknown>) {
    await this.page.evaluate(() => (pageClock.shortestHeld = 300));
    await touches();
    await this.page.evaluate(() => (pageClock.shortestHeld = 2000));
    await this.wait(400);
  }

  async doubleTap(testId: string) {
    const { x, y } = await centreOf(this.id(testId));
    await this.inAnInstant(async () => {
      await this.page.touchscreen.tap(x, y);
      await this.page.evaluate(() => pageClock.sleep(150));
      await this.page.touchscreen.tap(x, y);
    });
  }

  async returnAfter(span: number) {
    await this.setVisibility('hidden');
    await this.shiftClock(span);
    await this.setVisibility('visible');
  }

  pull() {
    return this.finger.slide(this.page.locator('[data-testid^="row-"]').first(), 0, 140);
  }

  scrollList(top: number) {
    return this.id('list').evaluate((list, y) => void (list.scrollTop = y), top);
  }

  scrollTop() {
    return this.id('list').evaluate((list) => list.scrollTop);
  }

  /** The codes of the rows that are drawn, in document order and as seen from top to bottom. */
  rowOrder() {
    return this.page.locator('[data-testid^="row-"]').evaluateAll((rows) => {
      const found = rows.map((row) => ({
        code: row.getAttribute('data-testid')?.slice(4),
        top: row.getBoundingClientRect().top,
      }));
      const read = found.map(({ code }) => code);
      return { read, shown: found.sort((a, b) => a.top - b.top).map(({ code }) => code) };
    });
  }

  async firstRows(count: number) {
    return (await this.rowOrder()).shown.slice(0, count).join(' ');
  }

  /** Sets the browser's own font size, as its settings would. */
  setTextScale(scale: number) {
    return this.session.send('Page.setFontSizes', {
      fontSizes: { standard: Math.round(16 * scale) },
    });
  }
}
