import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { useIsPremium, useRunWithPremium } from '@/context/premium';
import { useTemplates } from './use-templates';

/** Renders `children` for a premium user, once the templates are loaded. */
export function TemplatesGate({ children }: { children: ReactNode }): ReactNode {
  const isPremium = useIsPremium();
  const runWithPremium = useRunWithPremium();
  const { templates, isLoaded } = useTemplates();

  if (!isLoaded) return <Screen title="Templates">{null}</Screen>;
  if (isPremium) return children;
  return (
    <Screen title="Templates">
      <MessageState
        icon="lock-closed-outline"
        title="Templates are part of Premium"
        hint={
          templates.length > 0
            ? 'Your templates are still saved on this device. They come back with Premium.'
            : 'Save a formula once, then fill in the numbers whenever you need it.'
        }
      >
        {/* This screen unlocks by itself after a purchase, so there is no action to resume. */}
        <Button label="See Premium" onPress={() => runWithPremium('templates', () => {})} />
      </MessageState>
    </Screen>
  );
}
