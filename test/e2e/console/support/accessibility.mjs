import AxeBuilder from '@axe-core/playwright'

/** Resolves to a description of each serious or critical axe-core violation on `page`. */
export async function findSeriousViolations (page) {
  // Text that is still fading in has too little contrast.
  await page.evaluate(() => document.getAnimations().filter(animation => animation instanceof window.CSSTransition).forEach(transition => transition.finish()))
  const { violations } = await new AxeBuilder({ page }).analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`))
}
