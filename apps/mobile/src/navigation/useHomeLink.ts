/** Follows a widget's link, whether it started the app or found it open. */
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

import { HOME_LINK } from '../constants/links';

export function useHomeLink(openHome: () => void): void {
  const follow = useEffectEvent((url: string | null) => url === HOME_LINK && openHome());
  useEffect(() => {
    void Linking.getInitialURL().then((url) => follow(url));
    const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => subscription.remove();
  }, []);
}
