import { bodyOf } from '../../backend/tests/support';

export const EVENING = '2026-11-11T20:10:00Z';

/** A new person with one site, looking at its forecast. */
export async function openForecast(
  stage,
  { premium = false, site = {}, profile = {}, ...options } = {}
) {
  const user = await stage.server.signIn({ premium, ...profile });
  const { id } = await user.addSite(site);
  const forecast = await bodyOf(user.get(`/forecast?locationId=${id}&refresh=true`));
  const device = await stage.open({ user, path: `sites/${id}`, ...options });
  const { page } = device;
  const cells = page.locator('[data-testid^="cell-"]');
  await page.getByTestId('verdict').waitFor();
  const showing = testId => page.getByTestId(testId).filter({ visible: true });
  return {
    ...device,
    user,
    siteId: id,
    forecast,
    cells,
    showing,
    waitForLastCard: () => device.text('Weather data by').waitFor(),
    cellAt: start => page.getByTestId(`cell-${new Date(start).toISOString()}`),
    chooseLevel: name => page.getByRole('radio', { name }).click(),
  };
}

/** What a phone's text size setting does, which a browser has no switch for. */
export const enlargeText = (page, scale) =>
  page.evaluate(factor => {
    const texts = [...document.querySelectorAll('[dir="auto"], [dir="auto"] *')].map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of texts) {
      // A phone holds the tabs' and the grid's text to the limits that the app sets for them.
      const limited = element.closest('[data-testid="grid"], [data-testid="week-strip"]');
      const limit = element.closest('[role="tablist"]') ? 1 : limited ? 1.15 : Infinity;
      const allowed = Math.min(factor, limit);
      element.style.fontSize = `${fontSize * allowed}px`;
      element.style.lineHeight = `${lineHeight * allowed}px`;
    }
  }, scale);
