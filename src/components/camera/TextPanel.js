import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../design/Button.js';
import { Divider } from '../../design/Divider.js';
import { IconButton } from '../../design/IconButton.js';
import { SPACING } from '../../design/tokens.js';
import { useTheme } from '../../design/useTheme.js';
import { useWindowLayout } from '../../design/useWindowLayout.js';
import { joinRows } from '../../services/camera/summarizeResults.js';
import { CopyButton } from '../common/CopyButton.js';
import { EngineBadge } from '../common/EngineBadge.js';
import { TextRow } from './TextRow.js';

/** The share of its parent that the collapsed panel leaves to the photo. */
export const PHOTO_SHARE = { height: '60%', width: '50%' };

/** A photo's text as a list, below any `notice`. It can expand over the photo. */
export function TextPanel({ overlay, notice, isBesidePhoto, onSave }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useWindowLayout();
  const saveProps = {
    label: t('save'),
    isDisabled: overlay?.isPending,
    onPress: onSave,
    style: styles.save,
  };
  const [isExpanded, setIsExpanded] = useState(false);
  const hasTranslation = Boolean(overlay?.engine);
  const collapsedPosition = isBesidePhoto
    ? { left: PHOTO_SHARE.width }
    : { top: PHOTO_SHARE.height };
  const position = isExpanded && hasTranslation ? null : collapsedPosition;
  return (
    <View style={[StyleSheet.absoluteFill, position, { backgroundColor: colors.background }]}>
      {hasTranslation && (
        <View style={[styles.toolbar, { borderColor: colors.divider }]}>
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            label={t(isExpanded ? 'camera:collapseList' : 'camera:expandList')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          <EngineBadge engine={overlay.engine} style={styles.badge} />
          <CopyButton
            variant="secondary"
            label={t('camera:copyAll')}
            iconSize={22}
            text={joinRows(overlay.rows).translatedText}
          />
          {isNarrow || isBesidePhoto ? (
            <IconButton variant="primary" icon="bookmark-outline" {...saveProps} />
          ) : (
            <Button {...saveProps} />
          )}
        </View>
      )}
      <FlatList
        data={overlay?.rows}
        renderItem={({ item }) => <TextRow row={item} targetLang={overlay.targetLang} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={notice}
        ListHeaderComponentStyle={styles.notice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    borderBottomWidth: 1,
  },
  badge: { flexShrink: 1, marginRight: 'auto' },
  save: { marginLeft: SPACING.sm },
  notice: { padding: SPACING.lg },
});
