/** Presses the button whose name is the translation of `key`; a sheet's button wins over the screen's. */
export async function pressButton({ page, translate }, key, values) {
  const name = await translate(key, values);
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Types `text` into the field whose label is the translation of `key`. */
export async function fillField({ page, translate }, key, text) {
  await page.getByRole('textbox', { name: await translate(key), exact: true }).fill(text);
}
