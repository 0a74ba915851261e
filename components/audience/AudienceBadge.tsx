import type { ReactElement } from 'react';
import { PRIVACY_LABELS } from './privacyLabels';
import { Tag } from '@/components/ui/Tag';
import type { PrivacyLevel } from '@/domain/visibility/audience';

export function AudienceBadge({ privacy }: { privacy: PrivacyLevel }): ReactElement {
  return <Tag {...PRIVACY_LABELS[privacy]} />;
}
