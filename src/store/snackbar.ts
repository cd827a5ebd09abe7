import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { create } from 'zustand';

export interface SnackbarAction {
  label: string;
  onPress(): void;
}

interface SnackbarMessage {
  id: number;
  text: string;
  isSuccess: boolean;
  action?: SnackbarAction;
}

export const useSnackbarStore = create<{ message: SnackbarMessage | null }>(() => ({
  message: null,
}));

let nextMessageId = 0;

export function showSuccess(text: string, action?: SnackbarAction): void {
  useSnackbarStore.setState({ message: { id: nextMessageId++, text, isSuccess: true, action } });
  void notificationAsync(NotificationFeedbackType.Success);
}

export function showFailure(text: string): void {
  useSnackbarStore.setState({ message: { id: nextMessageId++, text, isSuccess: false } });
  void notificationAsync(NotificationFeedbackType.Error);
}

export function dismissSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
