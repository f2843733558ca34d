import { useEffect } from 'react';
import { useServices } from '../hooks/useServices.js';
import { parseDeepLink } from '../utils/deepLinks.js';

/** Opens the screen that a link from the bubble or the keyboard names. */
export function useDeepLinks(navigationRef) {
  const { deepLinks } = useServices();
  useEffect(() => {
    function openLink(url) {
      const route = url && parseDeepLink(url);
      if (route) navigationRef.navigate(route.name, route.params, { pop: true });
    }
    deepLinks.getInitialUrl().then(openLink);
    return deepLinks.subscribe(openLink);
  }, [deepLinks, navigationRef]);
}
