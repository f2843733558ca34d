import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AUTO_LANGUAGE } from '../../data/languages.js';
import { IconButton } from '../../design/IconButton.js';
import { RADIUS, SPACING } from '../../design/tokens.js';
import { useTheme } from '../../design/useTheme.js';
import { useLanguagePair } from '../../hooks/useLanguagePair.js';
import { getLanguageName, SIDE_TITLE_KEYS } from '../../i18n/languageNames.js';
import {
  isAutoSupported,
  replacePairLanguage,
  swapPair,
} from '../../services/settings/languagePairs.js';
import { LanguageButton } from './LanguageButton.js';
import { LanguagePicker } from './LanguagePicker.js';

/**
 * Shows and edits the stored pair of `feature`.
 *
 * @param ref Receives `openPicker(side, candidateCodes?)`; `side` is `sourceLang` or `targetLang`.
 * @param detectedLang The language that Auto found, used by the label and by the swap button.
 * @param featured `{ title, languageCodes }`, listed first in the picker.
 * @param onChange Called with `{ isSwap }` after the user has changed the pair.
 */
export function LanguagePairControl({ ref, feature, detectedLang, featured, onChange, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [pair, setPair] = useLanguagePair(feature);
  const [picker, setPicker] = useState(null);
  useImperativeHandle(
    ref,
    () => ({ openPicker: (side, candidateCodes) => setPicker({ side, candidateCodes }) }),
    [],
  );

  const changePair = (nextPair, isSwap) => {
    setPair(nextPair);
    onChange?.({ isSwap });
  };
  const renderSide = (side) => {
    const name =
      pair[side] === AUTO_LANGUAGE && detectedLang
        ? t('language.detected', { language: getLanguageName(detectedLang, t) })
        : getLanguageName(pair[side], t);
    return (
      <LanguageButton
        name={name}
        label={t('language.buttonLabel', { side: t(SIDE_TITLE_KEYS[side]), language: name })}
        onPress={() => setPicker({ side })}
        style={styles.side}
      />
    );
  };

  return (
    <View style={[styles.row, style]}>
      {renderSide('sourceLang')}
      <IconButton
        icon="swap-horizontal"
        iconSize={20}
        variant="surface"
        color="primary"
        label={t('language.swap')}
        onPress={() => changePair(swapPair(pair, detectedLang), true)}
        style={[styles.swap, { borderColor: colors.divider }]}
      />
      {renderSide('targetLang')}
      {picker && (
        <LanguagePicker
          isVisible
          title={t(picker.candidateCodes ? 'errors.lowConfidence' : SIDE_TITLE_KEYS[picker.side])}
          selectedCode={pair[picker.side]}
          hasAuto={
            picker.side === 'sourceLang' && isAutoSupported(feature) && !picker.candidateCodes
          }
          featured={
            picker.candidateCodes
              ? { title: t('language.bestGuesses'), languageCodes: picker.candidateCodes }
              : featured
          }
          onSelect={(code) => changePair(replacePairLanguage(pair, picker.side, code), false)}
          onClose={() => setPicker((openPicker) => (openPicker === picker ? null : openPicker))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  side: { flex: 1, paddingHorizontal: SPACING.xs },
  swap: { alignSelf: 'center', borderRadius: RADIUS.pill, borderWidth: 1 },
});
