// Any app can send these links, so they only open a screen and never trigger an action.
import { getLanguage } from '../data/languages.js';

const ROUTE_NAMES = new Map([
  ['translate', 'Translate'],
  ['packs', 'Packs'],
  ['settings', 'Settings'],
  ['servers', 'Servers'],
]);
const DEEP_LINK = /^tapglot:\/\/([a-z]+)(?:\/([\w-]+))?\/?$/;

/** `tapglot://packs/it` names a language; `tapglot://settings/keyboard` names a section. */
export function createDeepLink(path, argument) {
  return `tapglot://${path}${argument ? `/${argument}` : ''}`;
}

/** Returns the `{ name, params }` of the route that `url` opens, or null. */
export function parseDeepLink(url) {
  const [, path, argument] = DEEP_LINK.exec(url) ?? [];
  const name = ROUTE_NAMES.get(path);
  if (!name) return null;
  if (name === 'Translate') return { name: 'Tabs', params: { screen: name } };
  if (name === 'Packs') return { name, params: { languageCode: getLanguage(argument)?.code } };
  return { name, params: { section: argument } };
}
