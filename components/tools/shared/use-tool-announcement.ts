import { useEffect, useEffectEvent } from 'react';
import { announceMessage } from '@/components/ui/announce-message';
import { useIsPageActive } from './carousel-context';

const ANNOUNCEMENT_DELAY_MS = 800;

/** Has the screen reader speak the visible page's result once it has stopped changing. */
export function useToolAnnouncement(result: string | null | undefined): void {
  const isPageActive = useIsPageActive();
  const announce = useEffectEvent(() => {
    if (result && isPageActive) announceMessage(result);
  });
  useEffect(() => {
    const timer = setTimeout(() => announce(), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [result]);
}
