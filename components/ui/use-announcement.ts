import { useEffect } from 'react';
import { announceMessage } from './announce-message';

/** Has the screen reader speak `message` whenever it changes to a non-empty value. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
