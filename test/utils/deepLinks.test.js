import { createDeepLink, parseDeepLink } from '../../src/utils/deepLinks.js';

test('parses the links that createDeepLink builds', () => {
  expect(parseDeepLink(createDeepLink('packs', 'zh-Hant'))).toEqual({
    name: 'Packs',
    params: { languageCode: 'zh-Hant' },
  });
  expect(parseDeepLink(createDeepLink('settings', 'keyboard'))).toEqual({
    name: 'Settings',
    params: { section: 'keyboard' },
  });
});

test.each(['tapglot://constructor', 'tapglot://packs/../fr', 'https://example.com/packs', ''])(
  'ignores %j',
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
