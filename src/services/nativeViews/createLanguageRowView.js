import { AUTO_LANGUAGE } from '../../data/languages.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../design/tokens.js';

const PACK_STATUS_ICONS = {
  ready: { icon: 'checkmark-circle', color: 'primary' },
  onlineOnly: { icon: 'cloud-outline', color: 'textSecondary' },
};
const PACK_BUTTONS = {
  notDownloaded: {
    type: 'downloadPack',
    labelKey: 'packs:actions.download',
    icon: 'download-outline',
    color: 'primary',
  },
  downloading: { type: 'cancelDownload', labelKey: 'packs:actions.cancel', icon: 'close' },
  failed: {
    type: 'openPack',
    labelKey: 'bubble:pack.failed',
    icon: 'alert-circle-outline',
    color: 'error',
  },
};

function listPackViews({ code: languageCode, name: language }, { builder, i18n: { t }, getPack }) {
  const pack = getPack(languageCode);
  const state = pack?.state ?? 'onlineOnly';
  if (state in PACK_STATUS_ICONS) {
    const { icon, color } = PACK_STATUS_ICONS[state];
    const label = t(`packs:status.${state}`, { language });
    const props = { width: MIN_TOUCH_SIZE, isCentered: true, label };
    return [builder.createRow(props, [builder.createIcon(icon, { color })])];
  }
  const { type, labelKey, ...iconProps } = PACK_BUTTONS[state];
  const percent = Math.floor(pack.progress * 100);
  return [
    builder.createText(state === 'downloading' ? t('percent', { percent }) : '', {
      variant: 'caption',
      color: 'primary',
    }),
    builder.createIconButton({
      ...iconProps,
      label: t(labelKey, { language }),
      action: { type, languageCode },
    }),
  ];
}

/** A picker row that selects the language `option`, beside its pack's state or action. */
export function createLanguageRowView(option, picker) {
  const { code, name, nativeName } = option;
  const { builder, pair, side } = picker;
  const { createRow, createColumn, createText, createIcon } = builder;
  const isSelected = code === pair[side];
  const optionProps = {
    weight: 1,
    minHeight: 52,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    radius: RADIUS.control,
    isSelected,
    action: { type: 'selectLanguage', side, languageCode: code },
  };
  const backgroundColor = isSelected ? 'primaryContainer' : undefined;
  return createRow({ radius: RADIUS.control, backgroundColor }, [
    createRow(optionProps, [
      createRow({ width: 20 }, [
        isSelected && createIcon('checkmark', { size: 20, color: 'primary' }),
      ]),
      createColumn({ weight: 1 }, [
        createText(name, { variant: 'bodyBold' }),
        nativeName !== name &&
          createText(nativeName, { variant: 'secondary', color: 'textSecondary' }),
      ]),
    ]),
    ...(code === AUTO_LANGUAGE ? [] : listPackViews(option, picker)),
  ]);
}
