import { useOwnAccount } from './useOwnAccount';
import { getWatermarkText } from '@/domain/media/watermark';

export function useWatermarkText(): string {
  const { profile, settings } = useOwnAccount();
  return getWatermarkText(settings.watermarkText, profile.handle);
}
