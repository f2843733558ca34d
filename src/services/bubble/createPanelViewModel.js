import { sumBy } from 'es-toolkit/math';
import { RADIUS, SPACING } from '../../design/tokens.js';
import { createPairPickerView } from '../nativeViews/createPairPickerView.js';
import { getCoveredShare } from '../overlay/geometry.js';
import { createBlockListView, createDivider } from './createBlockListView.js';
import { createToolbarView } from './createToolbarView.js';

const TOOLBAR_HEIGHT_SP = 76;
const MAX_MESSAGE_FONT_SCALE = 1.4;
const MAX_NAVIGATION_BAR_SHARE = 0.2;

/** Selects the edge where the toolbar hides less foreign text, and never the field being typed in. */
function selectEdge({ blocks, results, viewport, screen }) {
  const isKeyboardOpen = viewport.bottom < screen.height * (1 - MAX_NAVIGATION_BAR_SHARE);
  if (isKeyboardOpen) return 'top';
  const height = TOOLBAR_HEIGHT_SP * screen.fontScale;
  const countCoveredCharacters = (rect) =>
    sumBy(
      blocks.filter((_, blockIndex) => results[blockIndex]?.status !== 'skipped'),
      ({ text, bounds }) => text.length * getCoveredShare(bounds, rect),
    );
  const bottomCount = countCoveredCharacters({ ...viewport, top: viewport.bottom - height });
  const topCount = countCoveredCharacters({ ...viewport, bottom: viewport.top + height });
  return bottomCount > topCount ? 'top' : 'bottom';
}

function createMessageView({ builder, message: { icon, title, message, buttonRows }, t }) {
  const { createColumn, createRow, createText } = builder;
  const createButtonRow = (buttons) =>
    createRow(
      { gap: SPACING.sm },
      buttons.map((button) => builder.createButton({ variant: 'secondary', weight: 1, ...button })),
    );
  const spacing = { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm };
  return builder.createScroll({ key: 'message', weight: 1, ...spacing }, [
    createRow({ gap: SPACING.xs }, [
      builder.createIcon(icon, { color: 'textSecondary', width: 40 }),
      createColumn({ weight: 1, paddingVertical: SPACING.xs, isLive: true }, [
        createText(title, { variant: 'bodyBold', maxScale: MAX_MESSAGE_FONT_SCALE }),
        message &&
          createText(message, {
            variant: 'secondary',
            color: 'textSecondary',
            maxScale: MAX_MESSAGE_FONT_SCALE,
          }),
      ]),
      builder.createIconButton({
        icon: 'close',
        label: t('close'),
        action: { type: 'dismissMessage' },
      }),
    ]),
    ...buttonRows.map(createButtonRow),
  ]);
}

function createNoticeView({ builder, controls }) {
  return builder.createColumn({ paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm }, [
    builder.createText(controls.notice, {
      variant: 'secondaryBold',
      color: 'onInverseSurface',
      backgroundColor: 'inverseSurface',
      radius: RADIUS.control,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      isLive: true,
    }),
  ]);
}

function listSessionViews(context) {
  const { builder, session, summary, controls, message } = context;
  const isListShown = controls.isListOpen && summary.translations.length > 0;
  const isMessageShown = message && (!isListShown || controls.voiceConsentRequest);
  const body = isMessageShown
    ? createMessageView(context)
    : isListShown && createBlockListView(context);
  const toolbar = session.screen && createToolbarView(context);
  const notice = controls.notice && createNoticeView(context);
  // Every part keeps its index, so that its native view and the TalkBack focus survive an update.
  return [body, notice, body && toolbar && createDivider(builder), toolbar].map(
    (view) => view || builder.createRow({}, []),
  );
}

/** Returns `{ edge, root }` for the window that holds the picker or the toolbar, or null. */
export function createPanelViewModel(context) {
  const { builder, session, summary, controls, t } = context;
  // The screenshot must not contain the toolbar.
  if (!controls.pickerSide && (!session || session.phase === 'capturing')) return null;
  const views = controls.pickerSide
    ? [
        createPairPickerView({
          ...context,
          side: controls.pickerSide,
          initial: controls.pickerInitial,
          hasAuto: true,
          suggestedCodes:
            controls.pickerSide === 'sourceLang' ? summary?.problem?.details.candidates : [],
        }),
      ]
    : listSessionViews(context);
  const surface = {
    label: t('bubble:toolbar.label'),
    backgroundColor: 'surface',
    borderColor: 'divider',
    radius: RADIUS.card + SPACING.xs,
  };
  return {
    edge: session?.screen ? selectEdge(session) : 'bottom',
    root: builder.createColumn(surface, views),
  };
}
