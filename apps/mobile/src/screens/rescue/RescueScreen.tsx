/** Rescue Mode: the choice, the delay while it is open, then how it ended. */
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { isOpen, useDelay } from '../../hooks/useDelay';
import { useUi, watchDelay } from '../../store/ui';
import { ChooseDelay } from './ChooseDelay';
import { DelayOutcome } from './DelayOutcome';
import { OpenDelay } from './OpenDelay';

export function RescueScreen(): ReactElement {
  const navigation = useNavigation();
  const delay = useDelay();
  const watchedId = useUi((ui) => ui.watchedDelayId);
  const openId = delay && isOpen(delay) ? delay.session.id : null;

  useEffect(() => {
    if (openId) watchDelay(openId);
  }, [openId]);
  useEffect(() => () => watchDelay(null), []);

  const leave = (): void => navigation.goBack();
  if (delay && openId) return <OpenDelay {...delay} onLeave={leave} />;
  if (delay?.session.id === watchedId)
    return <DelayOutcome {...delay} onLeave={leave} onWaitMore={() => watchDelay(null)} />;
  return <ChooseDelay onLeave={leave} />;
}
