import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../design/Button.js';
import { EmptyState } from '../../design/EmptyState.js';
import { MAX_WORD_LENGTH } from '../../services/dictionary/createDictionary.js';
import { NetworkSettingsButton } from '../common/NetworkSettingsButton.js';

const PRESENTATIONS = {
  noEntry: { icon: 'search-outline', actionNames: ['chooseLanguage'] },
  inputTooLong: { icon: 'text-outline', actionNames: [] },
  offline: { icon: 'cloud-offline-outline', actionNames: [] },
  unreachable: { icon: 'cloud-offline-outline', actionNames: ['retry', 'openServers'] },
  onlineDenied: { icon: 'lock-closed-outline', actionNames: ['changePreference'] },
  serverNotConfigured: { icon: 'server-outline', actionNames: ['openServers'] },
  rateLimited: { icon: 'hourglass-outline', actionNames: ['retry'] },
  timeout: { icon: 'hourglass-outline', actionNames: ['retry'] },
  serverError: { icon: 'alert-circle-outline', actionNames: ['retry', 'openServers'] },
  starredUnavailable: { icon: 'alert-circle-outline', actionNames: ['retry'] },
};

/**
 * Explains why there is no entry to show and offers the next step.
 *
 * @param Container EmptyState, or NoticeCard above other content.
 */
export function DictionaryProblem({ code, onRetry, onChooseLanguage, Container = EmptyState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const problemName = code in PRESENTATIONS ? code : 'serverError';
  const { icon, actionNames } = PRESENTATIONS[problemName];
  const handlers = {
    retry: () => onRetry(),
    chooseLanguage: () => onChooseLanguage(),
    changePreference: () => navigation.navigate('Settings'),
    openServers: () => navigation.navigate('Servers'),
  };
  return (
    <Container
      icon={icon}
      title={t(`dictionary:problems.${problemName}.title`)}
      message={t(`dictionary:problems.${problemName}.message`, { limit: MAX_WORD_LENGTH })}
    >
      {problemName === 'offline' && <NetworkSettingsButton />}
      {actionNames.map((name, index) => (
        <Button
          key={name}
          variant={index === 0 ? 'primary' : 'text'}
          label={t(name === 'retry' ? name : `errorActions.${name}`)}
          onPress={handlers[name]}
        />
      ))}
    </Container>
  );
}
