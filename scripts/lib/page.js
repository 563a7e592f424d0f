// Works a Playwright page as a user would, for the browser tests, the benchmarks and the README's picture.
export const SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  desktop: { width: 1280, height: 800 },
};

/** Screens lower in the stack stay in the page, hidden, so these look only at what shows. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const see = (page, text) => shown(page, text).first().waitFor();
export const seeNo = (page, text) => shown(page, text).first().waitFor({ state: 'detached' });

export const tap = (page, name, role = 'button') => page.getByRole(role, { name }).click();

// A sheet that is sliding away still shows its fields.
const usable = (page) => page.locator(':not([aria-hidden=true] *)').filter({ visible: true });
export const fill = (page, label, value) => page.getByLabel(label, { exact: true }).and(usable(page)).fill(value);
