import { useEffect } from 'react';
import { useActiveSessionStore } from '@/context/sessions';
import { useStores } from '@/context/stores';

/** Reads the other sessions and the active session's history after the frame that shows the calculator. */
export function useSessionPreload(): void {
  const { sessionList } = useStores();
  const sessionStore = useActiveSessionStore();
  useEffect(() => {
    const timer = setTimeout(() => {
      void sessionList.loadAll();
      void sessionStore.loadJournal();
    }, 0);
    return () => clearTimeout(timer);
  }, [sessionList, sessionStore]);
}
