import { createStore, type StoreApi } from 'zustand';

type ToastState = { toast: { message: string } | null };

export type ToastStore = StoreApi<ToastState> & {
  show(message: string): void;
  hide(): void;
};

export function createToastStore(): ToastStore {
  const store = createStore<ToastState>(() => ({ toast: null }));
  return {
    ...store,
    show: (message) => store.setState({ toast: { message } }),
    hide: () => store.setState({ toast: null }),
  };
}
