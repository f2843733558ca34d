import { MAX_INPUT_LENGTH } from '../../data/limits.js';
import { RADIUS, SPACING } from '../../design/tokens.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { measureTextLength } from '../translation/text/measureTextLength.js';
import { describeFailure } from './describeFailure.js';
import { formatDraft, getDraftText } from './draft.js';
import { selectLayout } from './selectLayout.js';
import { CARD_MIN_HEIGHT } from './stripStyle.js';

const MAX_LARGE_PREVIEW_LENGTH = 16;
const MAX_UNSCROLLED_PREVIEW_LENGTH = 72;
const SCROLLED_PREVIEW_HEIGHT = 72;
const NOTICE_KEYS = {
  clipboardEmpty: 'keyboard:notices.clipboardEmpty',
  inputTooLong: 'errors.inputTooLong',
  insertFailed: 'keyboard:notices.insertFailed',
  saveFailed: 'saveFailed',
};

function createDraftText({ builder, i18n: { t }, draft, pair }) {
  const accentColor = builder.colors.primary;
  const { text, caretIndex } = formatDraft(draft);
  const caret = { accentIndex: caretIndex, accentColor };
  if (getDraftText(draft))
    return builder.createText(text, { languageCode: pair.sourceLang, ...caret });
  const hintKey = selectLayout(pair.sourceLang).isComplete ? 'typeHint' : 'pasteHint';
  const hint = t(`keyboard:${hintKey}`, { language: getLanguageName(pair.sourceLang, t) });
  return builder.createText(text + hint, { color: 'textSecondary', ...caret });
}

function createTranslationText({ builder, preview: { status, result } }) {
  const textLength = measureTextLength(result.translatedText);
  const text = builder.createText(result.translatedText, {
    variant: textLength > MAX_LARGE_PREVIEW_LENGTH ? 'bodyBold' : 'subtitle',
    color: status === 'ready' ? 'primary' : 'textSecondary',
    languageCode: result.targetLang,
    isLive: true,
  });
  return textLength > MAX_UNSCROLLED_PREVIEW_LENGTH
    ? builder.createScroll({ height: SCROLLED_PREVIEW_HEIGHT }, [text])
    : text;
}

function describeStatus({ i18n: { t }, preview, pair }) {
  if (preview.status === 'pending') return t('keyboard:translating');
  if (preview.status === 'ready') return t(`engine.${preview.result.engine}`);
  return t('keyboard:previewHint', { language: getLanguageName(pair.targetLang, t) });
}

function createPreviewRow(context) {
  const { builder, i18n, preview } = context;
  return builder.createRow({ gap: SPACING.sm }, [
    builder.createColumn({ weight: 1 }, [
      createDraftText(context),
      preview.result && createTranslationText(context),
      builder.createText(describeStatus(context), { variant: 'caption', color: 'textSecondary' }),
    ]),
    builder.createRow({ minHeight: CARD_MIN_HEIGHT - 2 * SPACING.sm }, [
      builder.createButton({
        label: i18n.t('keyboard:insert'),
        paddingHorizontal: SPACING.lg,
        isDisabled: preview.status === 'idle',
        action: { type: 'insertTranslation' },
      }),
    ]),
  ]);
}

function createFailureColumn(context) {
  const { builder, i18n, preview } = context;
  const { message, buttons } = describeFailure({ ...context, error: preview.error, t: i18n.t });
  return builder.createColumn({ gap: SPACING.xs }, [
    createDraftText(context),
    builder.createText(message, { variant: 'secondaryBold', isLive: true }),
    builder.createRow(
      { gap: SPACING.sm, paddingVertical: SPACING.xs },
      buttons.map((button, index) =>
        builder.createButton({
          ...button,
          variant: index === 0 ? 'primary' : 'secondary',
          textVariant: 'secondaryBold',
          paddingHorizontal: SPACING.sm,
          weight: 1,
        }),
      ),
    ),
  ]);
}

/** Returns the view tree of the draft with its live translation, or with the reason for none. */
export function createComposeCard(context) {
  const { builder, i18n, notice, preview } = context;
  const props = {
    minHeight: CARD_MIN_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    radius: RADIUS.card,
    backgroundColor: 'surface',
    borderColor: 'divider',
  };
  return builder.createColumn(props, [
    preview.status === 'failed' ? createFailureColumn(context) : createPreviewRow(context),
    notice &&
      builder.createText(i18n.t(NOTICE_KEYS[notice], { limit: MAX_INPUT_LENGTH }), {
        variant: 'secondaryBold',
        color: 'error',
        isLive: true,
      }),
  ]);
}
