import { AUTO_LANGUAGE } from '../../data/languages.js';
import { SPACING } from '../../design/tokens.js';
import { groupLanguagesByInitial } from '../../i18n/groupLanguagesByInitial.js';
import { getLanguageName, SIDE_TITLE_KEYS } from '../../i18n/languageNames.js';
import { createAutoOption, listLanguageOptions } from '../../i18n/listLanguageOptions.js';
import { createLanguageRowView } from './createLanguageRowView.js';

const INITIALS_PER_ROW = 6;

function createHeader({ builder, i18n: { t }, pair, side }) {
  function createSideButton(buttonSide) {
    const language = getLanguageName(pair[buttonSide], t);
    return builder.createButton({
      label: language,
      accessibilityLabel: t('language.buttonLabel', {
        side: t(SIDE_TITLE_KEYS[buttonSide]),
        language,
      }),
      variant: buttonSide === side ? 'primary' : 'secondary',
      textVariant: 'secondaryBold',
      maxScale: 1.1,
      paddingHorizontal: SPACING.xs,
      isSelected: buttonSide === side,
      weight: 1,
      action: { type: 'openPicker', side: buttonSide },
    });
  }
  const createAction = (icon, labelKey, type) =>
    builder.createIconButton({ icon, label: t(labelKey), action: { type } });
  return builder.createRow({ paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm }, [
    createSideButton('sourceLang'),
    createAction('swap-horizontal', 'language.swap', 'swapLanguages'),
    createSideButton('targetLang'),
    createAction('close', 'close', 'closePicker'),
  ]);
}

function createSection(builder, title, views) {
  const label = builder.createText(title.toUpperCase(), {
    variant: 'sectionLabel',
    color: 'textSecondary',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
  });
  return views.length > 0 ? [label, ...views] : [];
}

function listInitialRows(groups, { builder, side }) {
  const createCell = (group) =>
    group
      ? builder.createButton({
          label: group.initial,
          variant: 'text',
          textVariant: 'subtitle',
          paddingHorizontal: 0,
          weight: 1,
          action: { type: 'openPicker', side, initial: group.initial },
        })
      : builder.createRow({ weight: 1 }, []);
  return Array.from({ length: Math.ceil(groups.length / INITIALS_PER_ROW) }, (_row, rowIndex) =>
    builder.createRow(
      {},
      Array.from({ length: INITIALS_PER_ROW }, (_cell, columnIndex) =>
        createCell(groups[rowIndex * INITIALS_PER_ROW + columnIndex]),
      ),
    ),
  );
}

function listOverviewViews(options, groups, picker) {
  const { builder, pair, side, hasAuto, suggestedCodes = [], recentCodes, readyCodes } = picker;
  const { t } = picker.i18n;
  const allOptions = [createAutoOption(t), ...options];
  const listRows = (codes) =>
    [...new Set(codes)]
      .flatMap((code) => allOptions.filter((option) => option.code === code))
      .map((option) => createLanguageRowView(option, picker));
  const autoCodes = hasAuto && side === 'sourceLang' ? [AUTO_LANGUAGE] : [];
  const likelyCodes = [...autoCodes, pair[side], ...recentCodes, ...readyCodes].filter(
    (code) => !suggestedCodes.includes(code),
  );
  return [
    ...createSection(builder, t('language.bestGuesses'), listRows(suggestedCodes)),
    ...createSection(builder, t(SIDE_TITLE_KEYS[side]), listRows(likelyCodes)),
    ...createSection(builder, t('language.all'), listInitialRows(groups, picker)),
  ];
}

function listGroupViews(group, picker) {
  const { builder, i18n, side } = picker;
  const backButton = builder.createButton({
    icon: 'arrow-back',
    label: i18n.t('language.all'),
    variant: 'text',
    paddingHorizontal: SPACING.sm,
    isCentered: false,
    action: { type: 'openPicker', side },
  });
  return [backButton, ...group.options.map((option) => createLanguageRowView(option, picker))];
}

/**
 * Returns the view tree that edits `side` (sourceLang or targetLang) of `pair`. Its window takes no
 * typed input, so suggested, recent and installed languages are followed by a grid of initials.
 * With `initial` it lists that group instead. Its actions are openPicker `{ side, initial? }`,
 * selectLanguage `{ side, languageCode }`, swapLanguages, closePicker, and downloadPack,
 * cancelDownload and openPack `{ languageCode }`.
 *
 * @param picker `{ builder, i18n, pair, side, initial?, hasAuto, suggestedCodes?, recentCodes,
 *   readyCodes, getPack }`
 */
export function createPairPickerView(picker) {
  const { builder, i18n, side, initial } = picker;
  const options = listLanguageOptions(i18n.t, i18n.language);
  const groups = groupLanguagesByInitial(options, i18n.language);
  const openGroup = groups.find((group) => group.initial === initial);
  return builder.createColumn({ weight: 1 }, [
    createHeader(picker),
    builder.createScroll(
      { key: [side, initial].join(':'), weight: 1, paddingHorizontal: SPACING.sm },
      [
        ...(openGroup
          ? listGroupViews(openGroup, picker)
          : listOverviewViews(options, groups, picker)),
        builder.createRow({ height: SPACING.sm }, []),
      ],
    ),
  ]);
}
