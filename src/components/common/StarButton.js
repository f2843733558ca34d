import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design/IconButton.js';

export function StarButton({ isStarred, ...props }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? 'primary' : undefined}
      label={t(isStarred ? 'unstar' : 'star')}
      {...props}
    />
  );
}
