import { weakMapMemoize } from '@reduxjs/toolkit';
import { createDateFormatters } from '../../i18n/createDateFormatters.js';
import { formatLanguagePair } from '../../i18n/languageNames.js';
import { getDayKey } from '../../services/history/dayGroups.js';
import { buildCsvExport, buildTextExport } from '../../services/history/exportHistory.js';
import { selectHasUnsavedTurn } from '../conversation/selectors.js';

/** Resolves the stored Translation, which is the existing one for a duplicate of the last item. */
export const saveTranslation =
  (translation) =>
  (_dispatch, _getState, { history }) =>
    history.saveTranslation(translation);

export const setTranslationStarred =
  ({ id, starred }) =>
  (_dispatch, _getState, { history }) =>
    history.setTranslationStarred({ id, starred });

/** Also empties the conversation's transcript, unless it holds the only copy of a turn. */
export const clearHistory =
  () =>
  async (_dispatch, getState, { conversation, history }) => {
    await history.clearHistory();
    if (!selectHasUnsavedTurn(getState())) await conversation.startNewConversation();
  };

/** Opens the share sheet with the translations that match `filter`. `format` is csv or text. */
export const exportHistory =
  ({ format, filter }) =>
  async (_dispatch, _getState, { device, history, i18n, sharing }) => {
    const baseName = `tapglot-history-${getDayKey(Date.now())}`;
    if (format === 'csv') {
      const contents = await buildCsvExport({ history, filter });
      return sharing.shareFile({ fileName: `${baseName}.csv`, mimeType: 'text/csv', contents });
    }
    const { formatDate } = createDateFormatters({
      language: i18n.language,
      localeTags: device.getLocaleTags(),
    });
    const formatCodes = weakMapMemoize((sourceLang, targetLang) =>
      formatLanguagePair({ sourceLang, targetLang }, i18n.t),
    );
    const formatPair = ({ sourceLang, targetLang }) => formatCodes(sourceLang, targetLang);
    const text = await buildTextExport({ history, filter, formatDate, formatPair });
    return sharing.shareText(text, `${baseName}.txt`);
  };
