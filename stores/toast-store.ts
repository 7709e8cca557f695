import { createStore, type StoreApi } from 'zustand/vanilla';

export type Toast = { message: string; tone: 'info' | 'error' };

export type ToastStore = StoreApi<{ toast: Toast | null }> & {
  show(message: string, tone?: Toast['tone']): void;
  dismiss(): void;
};

export function createToastStore(): ToastStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    ...store,
    show: (message, tone = 'info') => store.setState({ toast: { message, tone } }),
    dismiss: () => store.setState({ toast: null }),
  };
}
