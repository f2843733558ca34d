import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen } from '../components/common/Screen.js';
import { BubbleOpacityRow } from '../components/settings/BubbleOpacityRow.js';
import { EnginePreferenceGroup } from '../components/settings/EnginePreferenceGroup.js';
import { KeyboardSettings } from '../components/settings/KeyboardSettings.js';
import { SpeechRateRow } from '../components/settings/SpeechRateRow.js';
import { Icon } from '../design/Icon.js';
import { IconTile } from '../design/IconTile.js';
import { ListGroup } from '../design/ListGroup.js';
import { ListRow } from '../design/ListRow.js';
import { RadioGroup } from '../design/RadioGroup.js';
import { SectionLabel } from '../design/SectionLabel.js';
import { SwitchRow } from '../design/SwitchRow.js';
import { Text } from '../design/Text.js';
import { useScrollIntoView } from '../hooks/useScrollIntoView.js';
import { useServices } from '../hooks/useServices.js';
import { useSetting } from '../hooks/useSetting.js';
import { THEME_PREFERENCES } from '../services/settings/settingsSchema.js';
import { selectPackStorage } from '../store/packs/selectors.js';
import { formatBytes } from '../utils/formatBytes.js';

function PacksRow({ onPress }) {
  const { t, i18n } = useTranslation('settings');
  const { languageCount, usedBytes } = useSelector(selectPackStorage);
  const size = formatBytes(usedBytes, i18n.language);
  return (
    <ListRow
      title={t('packs.title')}
      description={
        languageCount > 0 ? t('packs.summary', { count: languageCount, size }) : t('packs.none')
      }
      leading={<IconTile icon="download-outline" />}
      onPress={onPress}
    />
  );
}

export function SettingsScreen({ navigation, route }) {
  const { t } = useTranslation('settings');
  const { bubbleModule, keyboardModule, device } = useServices();
  const { scrollRef, scrollToOffset } = useScrollIntoView();
  const [keyboardOffset, setKeyboardOffset] = useState(0);
  useEffect(() => {
    if (route.params) scrollToOffset(route.params.section === 'keyboard' ? keyboardOffset : 0);
  }, [keyboardOffset, route.params, scrollToOffset]);

  const renderLink = (routeName, titleKey, icon) => (
    <ListRow
      title={t(titleKey)}
      leading={<Icon name={icon} size={22} color="textSecondary" />}
      onPress={() => navigation.navigate(routeName)}
    />
  );

  return (
    <Screen title={t('common:settings')} scrollRef={scrollRef}>
      <ListGroup>
        <PacksRow onPress={() => navigation.navigate('Packs')} />
      </ListGroup>

      <SectionLabel>{t('sections.translation')}</SectionLabel>
      <EnginePreferenceGroup />

      <SectionLabel>
        {t(bubbleModule ? 'sections.speechAndBubble' : 'sections.speech')}
      </SectionLabel>
      <ListGroup>
        <SpeechRateRow />
        {bubbleModule && <BubbleOpacityRow />}
      </ListGroup>

      {keyboardModule && (
        <>
          <SectionLabel>{t('sections.keyboard')}</SectionLabel>
          <KeyboardSettings onLayout={(event) => setKeyboardOffset(event.nativeEvent.layout.y)} />
        </>
      )}

      <SectionLabel>{t('sections.theme')}</SectionLabel>
      <RadioGroup
        label={t('sections.theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, title: t(`themes.${value}`) }))}
        {...useSetting('theme')}
      />

      <SectionLabel>{t('sections.privacy')}</SectionLabel>
      <ListGroup>
        {renderLink('Privacy', 'privacy.title', 'shield-checkmark-outline')}
        {renderLink('Permissions', 'permissions.title', 'key-outline')}
        {renderLink('Servers', 'servers.title', 'server-outline')}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title={t('crashReports.title')}
          description={t('crashReports.description')}
          {...useSetting('crashReports')}
        />
        {renderLink('CrashLog', 'crashLog.title', 'bug-outline')}
      </ListGroup>

      <SectionLabel>{t('sections.about')}</SectionLabel>
      <ListGroup>
        {renderLink('Licenses', 'licenses.title', 'document-text-outline')}
        <ListRow
          title={t('version')}
          leading={<Icon name="information-circle-outline" size={22} color="textSecondary" />}
          trailing={<Text variant="secondary">{device.appVersion}</Text>}
        />
      </ListGroup>
    </Screen>
  );
}
