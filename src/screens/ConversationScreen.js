import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PermissionCard } from '../components/common/PermissionCard.js';
import { Screen } from '../components/common/Screen.js';
import { TranslationErrorCard } from '../components/common/TranslationErrorCard.js';
import { ConversationToolbar } from '../components/conversation/ConversationToolbar.js';
import { FailureBanner } from '../components/conversation/FailureBanner.js';
import { SpeakerPanel } from '../components/conversation/SpeakerPanel.js';
import { SpeechSetupSheets } from '../components/conversation/SpeechSetupSheets.js';
import { LanguagePicker } from '../components/language/LanguagePicker.js';
import { ConfirmSheet } from '../design/ConfirmSheet.js';
import { MIN_TOUCH_SIZE, SPACING } from '../design/tokens.js';
import { useWindowLayout } from '../design/useWindowLayout.js';
import { usePermission } from '../hooks/usePermission.js';
import { useConversationController } from './useConversationController.js';

const MIN_REGULAR_HEIGHT = 660;

function SplitView() {
  const { t } = useTranslation();
  const controller = useConversationController();
  const { translationError, pickerProps, discardProps } = controller;
  const { isShortLandscape } = useWindowLayout();
  const [isShort, setIsShort] = useState(false);
  const isCompact = isShort || Boolean(translationError);

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden tab reports no height.
    if (layout.height > 0) setIsShort(layout.height < MIN_REGULAR_HEIGHT);
  }

  return (
    <View onLayout={handleLayout} style={[styles.splitView, isShortLandscape && styles.sideBySide]}>
      <SpeakerPanel {...controller.getPanelProps('B')} isCompact={isCompact} />
      <View style={[styles.sharedControls, isShortLandscape && styles.footer]}>
        <ConversationToolbar
          hasTurns={controller.hasTurns}
          onStartNew={controller.startNewConversation}
          style={isShortLandscape && styles.fill}
        />
        <FailureBanner style={isShortLandscape && styles.fill} />
      </View>
      <SpeakerPanel
        {...controller.getPanelProps('A')}
        isCompact={isCompact}
        style={translationError && !isShortLandscape && styles.expandedPanel}
      >
        {translationError && (
          <TranslationErrorCard
            error={translationError}
            onRetry={controller.retryTranslation}
            style={styles.errorCard}
          />
        )}
      </SpeakerPanel>
      {pickerProps && <LanguagePicker isVisible {...pickerProps} />}
      {discardProps && (
        <ConfirmSheet
          isVisible
          isDestructive
          title={t('conversation:discard.title')}
          message={t('conversation:discard.message')}
          confirmLabel={t('conversation:discard.action')}
          {...discardProps}
        />
      )}
      {controller.isActive && <SpeechSetupSheets {...controller.setupProps} />}
    </View>
  );
}

export function ConversationScreen() {
  const { t } = useTranslation();
  const { isGranted } = usePermission('microphone');
  return isGranted ? (
    <Screen layout="fixed">
      <SplitView />
    </Screen>
  ) : (
    <Screen title={t('tabs.Conversation')}>
      <PermissionCard name="microphone" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  splitView: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  // The element tree is the same in both orientations, so a rotation does not end a hold.
  sideBySide: { flexDirection: 'row', paddingBottom: MIN_TOUCH_SIZE + 2 * SPACING.md },
  sharedControls: { gap: SPACING.sm },
  footer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  fill: { flex: 1 },
  expandedPanel: { flex: 2.4 },
  errorCard: { gap: SPACING.sm, padding: SPACING.md },
});
