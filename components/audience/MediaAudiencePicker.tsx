import type { ReactElement } from 'react';
import { AudiencePicker } from './AudiencePicker';
import {
  createAudience,
  PRIVACY_LEVELS,
  type Audience,
  type MediaAudience,
  type MediaPrivacy,
} from '@/domain/visibility/audience';
import { isLooserLevel } from '@/domain/visibility/compareAudiences';
import { listAlbumLevels } from '@/lib/audience/albumAudiences';

interface MediaAudiencePickerProps {
  audience: MediaAudience | undefined;
  /** Null outside an album, or while the album is not known. */
  albumAudience: Audience | null;
  onChange: (audience: MediaAudience) => void;
}

/** The picker for media. It offers nothing looser than the album. */
export function MediaAudiencePicker({
  audience,
  albumAudience,
  onChange,
}: MediaAudiencePickerProps): ReactElement {
  const isLimitedToAlbum =
    audience && albumAudience && isLooserLevel(audience.privacy, albumAudience.privacy);
  const levelsWithoutAlbum: readonly MediaPrivacy[] =
    audience?.privacy === 'inherit' ? ['inherit', 'private'] : PRIVACY_LEVELS;
  return (
    <AudiencePicker
      audience={isLimitedToAlbum ? createAudience('inherit') : audience}
      levels={albumAudience ? listAlbumLevels(albumAudience, audience?.privacy) : levelsWithoutAlbum}
      albumAudience={albumAudience}
      note="Their copies carry no GPS data."
      onChange={onChange}
    />
  );
}
