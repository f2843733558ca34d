import { AUTO_LANGUAGE } from '../../data/languages.js';
import { RADIUS, SPACING } from '../../design/tokens.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { listLanguageOptions } from '../../i18n/listLanguageOptions.js';

function createHeader({ builder, i18n: { t }, pair, side }) {
  function createSideButton(buttonSide, titleKey) {
    const language = getLanguageName(pair[buttonSide], t);
    return builder.createButton({
      label: language,
      accessibilityLabel: t('language.buttonLabel', { side: t(titleKey), language }),
      variant: buttonSide === side ? 'primary' : 'secondary',
      textVariant: 'secondaryBold',
      paddingHorizontal: SPACING.xs,
      isSelected: buttonSide === side,
      weight: 1,
      action: { type: 'openPicker', side: buttonSide },
    });
  }
  const createAction = (icon, labelKey, type) =>
    builder.createIconButton({ icon, label: t(labelKey), action: { type } });
  return builder.createRow({ paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm }, [
    createSideButton('sourceLang', 'language.source'),
    createAction('swap-horizontal', 'language.swap', 'swapLanguages'),
    createSideButton('targetLang', 'language.target'),
    createAction('close', 'close', 'closePicker'),
  ]);
}

function createLanguageRow({ code, name, nativeName }, { builder, i18n, pair, side, readyCodes }) {
  const { createRow, createColumn, createText, createIcon } = builder;
  const isSelected = code === pair[side];
  const props = {
    minHeight: 52,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    radius: RADIUS.control,
    backgroundColor: isSelected ? 'primaryContainer' : undefined,
    isSelected,
    action: { type: 'selectLanguage', side, languageCode: code },
  };
  return createRow(props, [
    createColumn({ weight: 1 }, [
      createText(name, { variant: 'bodyBold' }),
      nativeName !== name &&
        createText(nativeName, { variant: 'secondary', color: 'textSecondary' }),
    ]),
    readyCodes.includes(code) &&
      createText(i18n.t('engine.device'), { variant: 'caption', color: 'primary' }),
    isSelected && createIcon('checkmark', { size: 20, color: 'primary' }),
  ]);
}

function listSections({ i18n, pair, side, hasAuto, suggestedCodes = [], recentCodes, readyCodes }) {
  const { t } = i18n;
  const options = listLanguageOptions(t, i18n.language);
  const findOptions = (codes) =>
    [...new Set(codes)].flatMap((code) => options.filter((option) => option.code === code));
  const autoOption = {
    code: AUTO_LANGUAGE,
    name: t('language.auto'),
    nativeName: t('language.autoDescription'),
  };
  const likelyCodes = [...recentCodes, pair[side], ...readyCodes];
  return [
    { title: t('language.bestGuesses'), options: findOptions(suggestedCodes) },
    {
      title: t(side === 'sourceLang' ? 'language.source' : 'language.target'),
      options: [
        ...(hasAuto && side === 'sourceLang' ? [autoOption] : []),
        ...findOptions(likelyCodes.filter((code) => !suggestedCodes.includes(code))),
      ],
    },
    { title: t('language.all'), options },
  ].filter((section) => section.options.length > 0);
}

/**
 * Returns the view tree that edits `side` (sourceLang or targetLang) of `pair`. Suggested, recent
 * and installed languages come first. Its actions are openPicker `{ side }`, selectLanguage
 * `{ side, languageCode }`, swapLanguages and closePicker.
 *
 * @param picker `{ builder, i18n, pair, side, hasAuto, suggestedCodes?, recentCodes, readyCodes }`
 */
export function createPairPickerView(picker) {
  const { createColumn, createScroll, createText } = picker.builder;
  const rows = listSections(picker).flatMap(({ title, options }) => [
    createText(title.toUpperCase(), {
      variant: 'sectionLabel',
      color: 'textSecondary',
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.sm,
    }),
    ...options.map((option) => createLanguageRow(option, picker)),
  ]);
  return createColumn({ weight: 1 }, [
    createHeader(picker),
    createScroll({ key: picker.side, weight: 1, paddingHorizontal: SPACING.sm }, rows),
  ]);
}
