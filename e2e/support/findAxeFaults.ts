import { AxeBuilder } from '@axe-core/playwright';

/** Lets a fade end first, as axe would measure its contrast. */
export async function findAxeFaults(page) {
  await page.waitForTimeout(400);
  // The other mode opens a second page each time, for the sake of frames, and the app has none.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}
