import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectServers } from '../../store/settings/selectors.js';

/** Returns `[hasConsent, grantConsent]`. "Allow once" covers only the server it was given for. */
export function useOneTimeConsent(isInitiallyGranted) {
  const { translateUrl } = useSelector(selectServers);
  const [allowedUrl, setAllowedUrl] = useState(isInitiallyGranted ? translateUrl : null);
  return [allowedUrl === translateUrl, () => setAllowedUrl(translateUrl)];
}
