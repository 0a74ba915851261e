import { setStringAsync } from 'expo-clipboard';
import { showErrorToast, showToast } from '@/stores/toastStore';

export function copyLink(link: string): void {
  setStringAsync(link).then(() => showToast({ message: 'Link copied' }), showErrorToast);
}
