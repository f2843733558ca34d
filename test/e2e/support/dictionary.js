/** Chromium logs the response behind "No entry". Add this to `phone.expectedConsoleErrors`. */
export const NO_ENTRY_CONSOLE_ERROR = /status of 404 .*\/api\/dictionary\//;

export const getWordField = (page) => page.getByRole('textbox', { name: 'Type a word' });

export const getHeadword = (page, word) => page.getByRole('heading', { name: word, exact: true });

/** Submits `word` on the open Dictionary screen. */
export async function lookUpWord(page, word) {
  await getWordField(page).fill(word);
  await getWordField(page).press('Enter');
}

export async function chooseDictionaryLanguage(page, name) {
  await page.getByRole('button', { name: 'Dictionary language:' }).click();
  const searchField = page.getByRole('textbox', { name: 'Search languages' });
  await searchField.fill(name);
  await searchField.press('Enter');
}
