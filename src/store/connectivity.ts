import { create } from 'zustand';

export const useConnectivityStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}

export function setIsOnline(isOnline: boolean): void {
  if (useConnectivityStore.getState().isOnline !== isOnline) {
    useConnectivityStore.setState({ isOnline });
  }
}
