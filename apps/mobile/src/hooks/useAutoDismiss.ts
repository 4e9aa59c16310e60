/** Closes a sheet or notice after five seconds, unless it is being used or a screen reader is on. */
import { useEffect, useEffectEvent, useState } from 'react';

import { useScreenReaderOn } from './screenReader';

const SHOWN_FOR_MS = 5000;

/** Returns the function that holds it open. */
export function useAutoDismiss(dismiss: () => void): () => void {
  const [held, setHeld] = useState(false);
  const screenReaderOn = useScreenReaderOn();
  const onTimeUp = useEffectEvent(dismiss);
  useEffect(() => {
    if (held || screenReaderOn) return;
    const timer = setTimeout(() => onTimeUp(), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [held, screenReaderOn]);
  return () => setHeld(true);
}
