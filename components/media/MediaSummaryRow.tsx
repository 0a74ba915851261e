import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SignedImage } from './SignedImage';
import { AudienceBadge } from '@/components/audience/AudienceBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import type { MediaWithOwner } from '@/domain/media/mediaViews';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { formatTimeAgo } from '@/lib/formatting/dates';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

/** Says which item a screen is about, and opens it. */
export function MediaSummaryRow({ media, owner }: MediaWithOwner): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Media', { mediaId: media.id })} style={styles.row}>
      <ListRow
        picture={
          <SignedImage
            file={media.renditions.thumbnail}
            thumbHash={media.thumbHash}
            contentFit="cover"
            style={styles.thumbnail}
          />
        }
        label={owner.displayName}
        detail={media.caption || formatTimeAgo(media.uploadedAtMs)}
      >
        <AudienceBadge privacy={media.privacy} />
      </ListRow>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  thumbnail: { width: SIZES.control, height: SIZES.control, borderRadius: RADII.control },
}));
