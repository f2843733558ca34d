/** The visible phrase rows, optionally only those that contain `text`. */
export const getPhraseRows = (page, text) =>
  page.getByTestId('phrase').filter({ visible: true, hasText: text });

/** Opens a category from any tab. */
export async function openPhraseCategory(phone, categoryName) {
  await phone.openTab('Phrasebook');
  await phone.tap(categoryName);
}

export const tapPhrase = (page, text) => getPhraseRows(page, text).getByText(text).click();

export const starPhrase = (page, text) =>
  getPhraseRows(page, text).getByRole('button', { name: 'Star', exact: true }).click();

export const searchPhrasebook = (page, query) =>
  page.getByRole('textbox', { name: 'Search phrases' }).fill(query);
