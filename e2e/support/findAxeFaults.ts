import { AxeBuilder } from '@axe-core/playwright';

/** Lets a fade end first, as axe would measure its contrast. */
export async function findAxeFaults(page) {
  await page.waitForTimeout(400);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}
