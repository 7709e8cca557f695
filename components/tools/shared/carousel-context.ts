import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { ToolId } from '@/constants/tool-catalog';
import { createRequiredContext } from '@/context/create-required-context';

export const [ToolIdContext, useToolId] = createRequiredContext<ToolId>('ToolIdContext');

/** Holds true during a touch that must not page the carousel. */
export const PagingLockContext = createContext<SharedValue<boolean> | null>(null);

export const PageActiveContext = createContext(true);

/** False while the page is off screen or still sliding in. */
export function useIsPageActive(): boolean {
  return useContext(PageActiveContext);
}
