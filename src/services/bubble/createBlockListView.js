import { SPACING } from '../../design/tokens.js';

function createBlockRow({ blockIndex, sourceText, sourceLang, translatedText }, context) {
  const { builder, session, controls, t } = context;
  const { createColumn, createRow, createText } = builder;
  const isStarred = controls.storedBlocks.get(session.results[blockIndex])?.starred === true;
  const isSpeaking = controls.playback?.blockIndex === blockIndex;
  const createAction = (type, icon, labelKey, color = 'textSecondary') =>
    builder.createIconButton({ icon, color, label: t(labelKey), action: { type, blockIndex } });
  return createColumn({}, [
    createColumn({ height: SPACING.md }, []),
    createColumn({ gap: 2, paddingHorizontal: SPACING.lg }, [
      createText(sourceText, {
        variant: 'secondary',
        color: 'textSecondary',
        languageCode: sourceLang,
      }),
      createText(translatedText, { variant: 'bodyBold', languageCode: session.pair.targetLang }),
    ]),
    createRow({ paddingHorizontal: SPACING.xs }, [
      isSpeaking
        ? createAction('stopSpeech', 'stop', 'speech:stop', 'primary')
        : createAction('speakBlock', 'volume-high-outline', 'speech:listen'),
      createAction('copyBlock', 'copy-outline', 'copy'),
      isStarred
        ? createAction('toggleBlockStar', 'star', 'unstar', 'primary')
        : createAction('toggleBlockStar', 'star-outline', 'star'),
    ]),
  ]);
}

export function createDivider(builder) {
  return builder.createRow({ height: 1, backgroundColor: 'divider' }, []);
}

/** Lists each translation in full, including those that their overlay truncates. */
export function createBlockListView(context) {
  const { builder, summary } = context;
  return builder.createScroll(
    { weight: 1 },
    summary.translations.flatMap((translation, index) => [
      index > 0 && createDivider(builder),
      createBlockRow(translation, context),
    ]),
  );
}
