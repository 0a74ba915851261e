import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AccountRow } from '@/components/accounts/AccountRow';
import { FollowButton } from '@/components/follows/FollowButton';
import { MediaRow } from '@/components/media/MediaRow';
import { MediaTile } from '@/components/media/MediaTile';
import type { SearchResult } from '@/domain/search/searchSchemas';
import { formatCount, joinDetails } from '@/lib/formatting/numbers';
import { createRow } from '@/lib/layout/justifiedRows';
import { RADII, SPACING } from '@/lib/theme/metrics';

const MAX_ROW_HEIGHT = 132;

export function SearchResultCard({ result }: { result: SearchResult }): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { handle, city, distanceKm, followerCount, publicMedia } = result;
  const distanceLabel = distanceKm !== null && distanceKm >= 1 && `${Math.round(distanceKm)} km`;
  return (
    <View testID="search-result">
      <AccountRow
        account={result}
        detail={joinDetails(`@${handle}`, city?.name, distanceLabel, formatCount(followerCount, 'fan'))}
        onPress={() => navigation.navigate('Profile', { handle })}
      >
        <FollowButton profile={result} />
      </AccountRow>
      {publicMedia.length > 0 && (
        <View style={styles.work}>
          <MediaRow
            row={createRow(publicMedia, width - 2 * SPACING.lg, MAX_ROW_HEIGHT)}
            renderTile={(media, size) => (
              <MediaTile
                media={media}
                {...size}
                onPress={() => navigation.navigate('Media', { mediaId: media.id })}
              />
            )}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  work: {
    alignSelf: 'flex-start',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.lg,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
});
