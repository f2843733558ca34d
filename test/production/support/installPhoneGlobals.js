import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller.js';

const ITERATOR_PROTOTYPE = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

// What Node has and Hermes lacks. ESLint bans these in src/, but it does not read dependencies.
const MISSING_APIS = [
  [globalThis, ['Iterator', 'WebAssembly', 'crypto']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [ITERATOR_PROTOTYPE, Object.getOwnPropertyNames(ITERATOR_PROTOTYPE)],
];

/** Gives the test's context the globals of a release build. jest-expo adds Expo's polyfills. */
export function installPhoneGlobals() {
  for (const [owner, names] of MISSING_APIS) for (const name of names) delete owner[name];
  Object.assign(globalThis, {
    __DEV__: false,
    AbortController,
    AbortSignal,
    HermesInternal: { enablePromiseRejectionTracker: jest.fn() },
  });
}
