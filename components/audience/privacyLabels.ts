import type { IconName } from '@/components/ui/Icon';
import type { MediaPrivacy } from '@/domain/visibility/audience';

export const PRIVACY_LABELS: Record<MediaPrivacy, { label: string; icon: IconName }> = {
  inherit: { label: 'Same as album', icon: 'albums' },
  public: { label: 'Public', icon: 'earth' },
  fans: { label: 'Fans', icon: 'star' },
  friends: { label: 'Friends', icon: 'people' },
  circle: { label: 'Circle', icon: 'ellipse-outline' },
  individuals: { label: 'Individuals', icon: 'person' },
  private: { label: 'Only me', icon: 'lock-closed' },
};
