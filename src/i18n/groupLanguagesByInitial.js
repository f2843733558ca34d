// `boundaries[index]` is the first character, in collation order, of the group `initials[index]`.
const LATIN_ALPHABET = { initials: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ' };
const ALPHABETS = {
  ja: { initials: 'アカサタナハマヤラワ他', boundaries: 'アカサタナハマヤラワ亜' },
  'zh-Hans': {
    initials: 'ABCDEFGHJKLMNOPQRSTWXYZ',
    boundaries: '吖八嚓咑妸发旮哈丌咔垃妈拏噢妑七呥仨他穵夕丫帀',
  },
};

/**
 * Returns the non-empty `{ initial, options }` groups of listLanguageOptions' `options`: by letter,
 * by kana row in Japanese, and by pinyin initial in Chinese.
 */
export function groupLanguagesByInitial(options, interfaceLanguage) {
  const { initials, boundaries = initials } = ALPHABETS[interfaceLanguage] ?? LATIN_ALPHABET;
  const collator = new Intl.Collator(interfaceLanguage);
  const groups = [...initials].map((initial) => ({ initial, options: [] }));
  const hasReachedGroup = (name, index) =>
    index < groups.length && collator.compare(name, boundaries[index]) >= 0;
  let groupIndex = 0;
  for (const option of options) {
    while (hasReachedGroup(option.name, groupIndex + 1)) groupIndex += 1;
    groups[groupIndex].options.push(option);
  }
  return groups.filter((group) => group.options.length > 0);
}
