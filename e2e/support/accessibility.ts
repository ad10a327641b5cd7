import AxeBuilder from '@axe-core/playwright';

/** Runs axe without `disabledRuleIds` and returns one line per failing element. */
export async function listAccessibilityViolations(page, disabledRuleIds = []) {
  await page.waitForLoadState();
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each run, which only cross-origin frames need.
    .setLegacyMode()
    .disableRules(disabledRuleIds)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}
