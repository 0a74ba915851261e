import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlbumCover } from './AlbumCover';
import { useAlbumAudienceLabel } from './useAlbumAudienceLabel';
import { PRIVACY_LABELS } from '@/components/audience/privacyLabels';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { AlbumView } from '@/domain/albums/albumViews';
import { useColors } from '@/hooks/ui/useTheme';
import { formatCount, formatNumber, joinDetails } from '@/lib/formatting/numbers';
import { RADII, SPACING } from '@/lib/theme/metrics';

interface AlbumCardProps {
  album: AlbumView;
  onPress: () => void;
}

export function PortfolioCard({ album, onPress }: AlbumCardProps): ReactElement {
  const { transparent, mediaOverlay, mediaBackground } = useColors();
  const detail = joinDetails(formatCount(album.mediaCount, 'item'), useAlbumAudienceLabel(album));
  return (
    <Touchable
      testID="album-card"
      aria-label={`Portfolio: ${album.title}, ${detail}`}
      onPress={onPress}
      style={styles.portfolio}
    >
      <AlbumCover cover={album.cover} rendition="timeline" style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[transparent, mediaOverlay, mediaBackground]}
        locations={[0, 0.35, 1]}
        style={styles.portfolioLabels}
      >
        <Text variant="caption" weight="semibold" color="accent" style={styles.portfolioTag}>
          Portfolio
        </Text>
        <Text variant="title" color="textOnMedia" numberOfLines={2}>
          {album.title}
        </Text>
        <Text variant="caption" color="textOnMedia" numberOfLines={1}>
          {detail}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

export function AlbumCard({ album, onPress }: AlbumCardProps): ReactElement {
  const audienceLabel = useAlbumAudienceLabel(album);
  return (
    <Touchable
      testID="album-card"
      aria-label={`${album.title}, ${joinDetails(formatCount(album.mediaCount, 'item'), audienceLabel)}`}
      onPress={onPress}
      style={styles.card}
    >
      <AlbumCover cover={album.cover} style={styles.cover} />
      <Text weight="semibold" numberOfLines={1}>
        {album.title}
      </Text>
      <View style={styles.detail}>
        <Icon name={PRIVACY_LABELS[album.privacy].icon} size="sm" color="textSecondary" />
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.audience}>
          {audienceLabel}
        </Text>
        <Text variant="caption" color="textSecondary">{`· ${formatNumber(album.mediaCount)}`}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  portfolio: {
    flex: 1,
    minHeight: 190,
    justifyContent: 'flex-end',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  portfolioLabels: { padding: SPACING.md, paddingTop: SPACING.xxl },
  portfolioTag: { textTransform: 'uppercase', letterSpacing: 1 },
  card: { flex: 1, minWidth: 0 },
  cover: { aspectRatio: 1.4, marginBottom: SPACING.sm },
  detail: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  audience: { flexShrink: 1 },
});
