import { expect, test } from './support/test';

/** Whether any function that holds this text has run since coverage was started. */
const hasRun = (coverage, text) =>
  coverage.some(({ source = '', functions }) =>
    functions.some(({ ranges: [{ startOffset, endOffset, count }] }) => {
      const isWholeBundle = endOffset - startOffset > source.length / 2;
      return count > 0 && !isWholeBundle && source.slice(startOffset, endOffset).includes(text);
    })
  );

test("the search's words are not loaded until the first search", async ({ app, page }) => {
  await page.coverage.startJSCoverage();
  await app.launch();
  await app.pause();
  const atLaunch = await page.coverage.stopJSCoverage();
  expect(hasRun(atLaunch, 'Qatari riyal')).toBe(true);
  // One word from each file of the search's data.
  const words = ['Liechtenstein', 'Renminbi', 'Tbilisi', 'Sharjah', 'Damascus'];
  const bundle = atLaunch.map(({ source }) => source).join();
  expect(words.filter((word) => bundle.includes(word) && !hasRun(atLaunch, word))).toEqual(words);
});

test('the first rows come in their own font, and nothing shifts after them', async ({
  app,
  page,
}) => {
  await page.route('**/*.woff2', (route) => setTimeout(() => route.continue(), 500));
  await app.launch();
  const statuses = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(statuses.slice(0, 3)).toEqual(['loaded', 'loaded', 'loaded']);
  await app.pause();
  const shifts = await page.evaluate(() => {
    const observer = new PerformanceObserver(() => {});
    observer.observe({ type: 'layout-shift', buffered: true });
    return observer.takeRecords().length;
  });
  expect(shifts).toBe(0);
});
