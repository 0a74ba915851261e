import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
/** Long enough for a transition and an image's fade. No assertion depends on it. */
const SETTLE_TIME_MS = 600;

function getPhoneHeight(width) {
  if (width < 360) return 640;
  return width < 420 ? 844 : 932;
}

/** Gives the page a phone's safe area and, with SCREEN_WIDTH set, another width than 390 points. */
export async function preparePhone(page) {
  const width = Number(process.env.SCREEN_WIDTH ?? 390);
  await page.setViewportSize({ width, height: getPhoneHeight(width) });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`);
}

/** Writes screenshots/<name>.light.png and screenshots/<name>.dark.png, and scans both for accessibility. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png` });
    expect.soft(await listSeriousViolations(page), `${name}.${colorScheme}`).toEqual([]);
  }
}

/** Makes the API hang or fail for procedures that match `pattern`. Returns a function that restores it. */
export async function breakProcedure(page, pattern, behavior) {
  const urlPattern = new RegExp(`/api/.*${pattern}`);
  await page.route(urlPattern, (route) =>
    behavior === 'fail'
      ? route.fulfill({ status: 502, headers: { 'Access-Control-Allow-Origin': '*' }, body: '' })
      : undefined,
  );
  return () => page.unroute(urlPattern);
}
