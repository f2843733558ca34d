import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../design/BottomSheet.js';
import { IconTile } from '../../design/IconTile.js';
import { ListGroup } from '../../design/ListGroup.js';
import { ListRow } from '../../design/ListRow.js';
import { RadioGroup } from '../../design/RadioGroup.js';
import { useSnackbar } from '../../design/Snackbar.js';
import { Spinner } from '../../design/Spinner.js';
import { Text } from '../../design/Text.js';
import { useDatabaseQuery } from '../../hooks/history/useDatabaseQuery.js';
import { useServices } from '../../hooks/useServices.js';
import { isFilterActive } from '../../services/history/translationQueries.js';
import { exportHistory } from '../../store/history/thunks.js';

const FORMAT_ICONS = { csv: 'grid-outline', text: 'document-text-outline' };

export function ExportSheet({ filter, totalCount, onClose }) {
  const { t } = useTranslation();
  const { history } = useServices();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const [scope, setScope] = useState('all');
  const [pendingFormat, setPendingFormat] = useState(null);
  const { data: matchCount = 0 } = useDatabaseQuery(
    useCallback(
      async () => (isFilterActive(filter) ? history.countTranslations(filter) : 0),
      [filter, history],
    ),
  );

  async function startExport(format) {
    setPendingFormat(format);
    try {
      await dispatch(exportHistory({ format, filter: scope === 'filtered' ? filter : undefined }));
      onClose();
    } catch {
      setPendingFormat(null);
      showSnackbar({ message: t('history:export.failed') });
    }
  }

  const describeCount = (count) => t('history:export.count', { count });
  return (
    <BottomSheet isVisible title={t('history:export.title')} onClose={onClose}>
      {matchCount > 0 ? (
        <RadioGroup
          label={t('history:export.scope')}
          options={Object.entries({ all: totalCount, filtered: matchCount }).map(
            ([value, count]) => ({
              value,
              title: t(`history:export.${value}`),
              description: describeCount(count),
            }),
          )}
          value={scope}
          onValueChange={setScope}
        />
      ) : (
        <Text color="textSecondary">
          {t('history:export.all')} · {describeCount(totalCount)}
        </Text>
      )}
      <ListGroup>
        {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
          <ListRow
            key={format}
            title={t(`history:export.${format}.title`)}
            description={t(`history:export.${format}.description`)}
            leading={<IconTile icon={icon} size={40} />}
            trailing={format === pendingFormat ? <Spinner label={t('loading')} /> : undefined}
            isDisabled={pendingFormat !== null}
            onPress={() => startExport(format)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
