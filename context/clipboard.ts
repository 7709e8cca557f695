import { useServices } from './services';
import { useStores } from './stores';

/** Returns a function that copies `text` and reports the outcome in a toast. */
export function useCopyText(): (text: string, confirmation?: string) => void {
  const { clipboard } = useServices();
  const { toasts } = useStores();
  return (text, confirmation = 'Copied') => {
    clipboard.writeText(text).then(
      () => toasts.show(confirmation),
      () => toasts.show('Couldn’t copy. Try again.', 'error'),
    );
  };
}
