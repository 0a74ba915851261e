import { create } from 'zustand';
import { getErrorMessage } from '@/services/api/apiErrors';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  showToast({ message: getErrorMessage(error), action: onRetry && { label: 'Retry', onPress: onRetry } });
}
