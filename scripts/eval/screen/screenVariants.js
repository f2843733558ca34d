import screenBlocks from '../screenBlocks.json' with { type: 'json' };

const NAMES = [
  'Anne',
  'Paul',
  'Marie',
  'Louis',
  'Claire',
  'Hugo',
  'Julie',
  'Marc',
  'Alice',
  'Jean',
];

/** Ten copies of the screen in which each sentence starts with another name, so none repeats. */
export const SCREEN_VARIANTS = NAMES.map((name) =>
  screenBlocks.map((text) => text.replace(/^|(?<=\. )/g, `${name}, `)),
);
