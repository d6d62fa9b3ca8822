/** Opens a screen of the demo space `spaceKey`. */
export function openScreen({ demo, navigate }, routeName, spaceKey = 'mapo', params = {}) {
  return navigate(routeName, { spaceId: demo.spaces[spaceKey].id, ...params });
}

export function openTab(context, screen, spaceKey) {
  return openScreen(context, 'Space', spaceKey, { screen });
}

/** Presses the last control of `role` whose name contains `name`, so a sheet's wins over the screen's. */
export function pressControl({ page }, role, name) {
  return page.getByRole(role, { name }).last().click();
}

/** Presses the control of `role` that is named by the translation of `key`. */
export async function pressButton(context, key, { role = 'button', values } = {}) {
  await pressControl(context, role, await context.translate(key, values));
}

/** Types `text` into the field whose label is the translation of `key`. */
export async function fillField({ page, translate }, key, text) {
  await page.getByRole('textbox', { name: await translate(key), exact: true }).fill(text);
}

/** Presses the button named by `key`, and answers the file chooser with `{ name, mimeType, buffer }`. */
export async function chooseFile(context, key, file) {
  const chooser = context.page.waitForEvent('filechooser');
  await pressButton(context, key);
  await (await chooser).setFiles(file);
}

export async function waitForText({ page, translate }, key) {
  await page
    .getByText(await translate(key))
    .filter({ visible: true })
    .first()
    .waitFor();
}
