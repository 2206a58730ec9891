import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export async function centreOf(target: Locator): Promise<Point> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not on screen`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Real touches through Chromium's input pipeline, so scrolling and gestures compete as they would. */
export class Finger {
  private at: Point = { x: 0, y: 0 };

  constructor(
    private page: Page,
    private session: CDPSession,
    private id = 0
  ) {}

  /** A second finger, which can land and leave while this one is down. */
  another = () => new Finger(this.page, this.session, this.id + 1);

  send(type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel', points: Point[]) {
    const touchPoints = points.map(({ x, y }, index) => ({ id: this.id + index, x, y }));
    return this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async down(target: Locator | Point) {
    this.at = 'x' in target ? target : await centreOf(target);
    await this.send('touchStart', [this.at]);
  }

  async move(dx: number, dy: number, steps = 12) {
    const from = this.at;
    for (let step = 1; step <= steps; step++) {
      this.at = { x: from.x + (dx * step) / steps, y: from.y + (dy * step) / steps };
      await this.send('touchMove', [this.at]);
    }
  }

  up() {
    // With no point named, every finger leaves.
    return this.send('touchEnd', this.id === 0 ? [] : [this.at]);
  }

  /** The system takes every finger, as for a call. */
  cancel() {
    return this.send('touchCancel', []);
  }

  /** Rests before lifting, so nothing is flung. */
  async slide(target: Locator | Point, dx: number, dy: number) {
    await this.down(target);
    await this.move(dx, dy);
    await this.page.waitForTimeout(150);
    await this.move(0, 0.1, 1);
    await this.up();
  }

  async longPress(target: Locator) {
    await this.down(target);
    // Timed in the page, so the app's own timer has fired by then however slow the machine is.
    await this.page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 800)));
    await this.up();
  }
}
