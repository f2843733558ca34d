import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../design/Button.js';
import { Card } from '../../design/Card.js';
import { IconTile } from '../../design/IconTile.js';
import { useIsModalOpen } from '../../design/Modal.js';
import { SwitchRow } from '../../design/SwitchRow.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { useWindowLayout } from '../../design/useWindowLayout.js';
import { useServices } from '../../hooks/useServices.js';
import {
  selectBubbleStatus,
  selectCanReadScreen,
  updateBubble,
} from '../../store/bubble/bubbleSlice.js';
import { selectLanguagePair } from '../../store/settings/selectors.js';
import { updateSettings } from '../../store/settings/settingsSlice.js';
import { OnlineConsentSheet } from '../common/OnlineConsentSheet.js';
import { BubbleSetupSteps } from './BubbleSetupSteps.js';

function selectDescriptionKey(state) {
  const status = selectBubbleStatus(state);
  if (status !== 'needsSetup') return status;
  const isOneStepDone = state.permissions.overlay === 'granted' || selectCanReadScreen(state);
  return isOneStepDone ? 'oneStep' : 'twoSteps';
}

function ReconnectPrompt() {
  const { t } = useTranslation('bubble');
  const { bubbleModule } = useServices();
  return (
    <View style={styles.prompt}>
      <Text variant="secondary">{t('card.reconnectHint')}</Text>
      <Button
        icon="refresh"
        variant="secondary"
        label={t('card.reconnect')}
        onPress={() => bubbleModule.openAccessibilitySettings()}
      />
    </View>
  );
}

/** Asks for online consent if, when it mounts, the first tap would have to. */
function BubbleConsentSheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { translator } = useServices();
  const pair = useSelector((state) => selectLanguagePair(state, 'bubble'));
  const [{ error }] = useState(() => translator.planTranslation({ ...pair, feature: 'bubble' }));
  return (
    <OnlineConsentSheet
      feature="bubble"
      isVisible={error?.code === 'consentRequired'}
      title={t('bubble:consent.title')}
      message={t('bubble:consent.message')}
      onAllow={() => {
        dispatch(updateBubble({ hasNextScreenConsent: true }));
        onClose();
      }}
      onClose={onClose}
    >
      <Button
        icon="download-outline"
        label={t('errorActions.openPacks')}
        onPress={() => {
          onClose();
          navigation.navigate('Packs');
        }}
      />
    </OnlineConsentSheet>
  );
}

function useSwitchVisibilityReport() {
  const dispatch = useDispatch();
  const isModalOpen = useIsModalOpen();
  const isSwitchVisible = useIsFocused() && !isModalOpen;
  useEffect(() => {
    dispatch(updateBubble({ isSwitchVisible }));
    return () => void dispatch(updateBubble({ isSwitchVisible: false }));
  }, [dispatch, isSwitchVisible]);
}

export function BubbleCard() {
  const { t } = useTranslation('bubble');
  const dispatch = useDispatch();
  const { isNarrow } = useWindowLayout();
  const status = useSelector(selectBubbleStatus);
  const descriptionKey = useSelector(selectDescriptionKey);
  const [wasJustEnabled, setWasJustEnabled] = useState(false);
  useSwitchVisibilityReport();
  if (status === 'unavailable') return null;

  function setBubbleEnabled(bubbleEnabled) {
    setWasJustEnabled(bubbleEnabled);
    dispatch(updateSettings({ bubbleEnabled }));
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        leading={
          !isNarrow && (
            <IconTile isRound icon="language" color="onPrimary" backgroundColor="primary" />
          )
        }
        title={t('card.title')}
        description={t(`card.${descriptionKey}`)}
        value={status !== 'off'}
        onValueChange={setBubbleEnabled}
        style={styles.switchRow}
      />
      {status === 'needsSetup' && <BubbleSetupSteps wasJustEnabled={wasJustEnabled} />}
      {status === 'disconnected' && <ReconnectPrompt />}
      {status === 'on' && wasJustEnabled && (
        <BubbleConsentSheet onClose={() => setWasJustEnabled(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  switchRow: { paddingVertical: SPACING.lg },
  prompt: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
