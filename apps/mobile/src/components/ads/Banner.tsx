/** Where a banner ad goes. With no ad network it is an empty space, which is also how a missing ad collapses. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useConsentResolved } from '../../hooks/useConsent';

export function Banner(): ReactElement | null {
  return useConsentResolved() ? <View testID="ad-banner" /> : null;
}
