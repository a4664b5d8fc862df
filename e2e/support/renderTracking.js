/** Returns a function that lists the texts of the elements at `selector` that React has rendered since this call. */
export async function trackRenders(page, selector) {
  await page.locator(selector).first().waitFor();
  const handle = await page.evaluateHandle(nodeSelector => {
    // React stores an element's props on its DOM node, and replaces them whenever the owner renders.
    const getProps = node =>
      node[Object.keys(node).find(key => key.startsWith('__reactProps'))];
    const snapshots = [...document.querySelectorAll(nodeSelector)].map(
      node => ({node, props: getProps(node)}),
    );
    return () =>
      snapshots
        .filter(({node, props}) => getProps(node) !== props)
        .map(({node}) => node.textContent.trim());
  }, selector);
  return () => handle.evaluate(listTexts => listTexts());
}
