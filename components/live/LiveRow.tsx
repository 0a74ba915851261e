import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { LivePill } from './LivePill';
import { Avatar } from '@/components/accounts/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLiveBroadcastsQuery } from '@/hooks/live/useBroadcastQueries';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

const AVATAR_SIZE = 56;

/** The hosts who are live for the member. Renders nothing if there are none. */
export function LiveRow(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const broadcasts = useLiveBroadcastsQuery().data ?? [];
  if (broadcasts.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {broadcasts.map(({ id, host, title }) => (
        <Touchable
          key={id}
          aria-label={`${host.displayName} is live: ${title}`}
          onPress={() => navigation.navigate('Broadcast', { broadcastId: id })}
          style={styles.host}
        >
          <View style={styles.ring}>
            <Avatar account={host} size={AVATAR_SIZE} />
          </View>
          <LivePill />
          <Text variant="caption" numberOfLines={1}>
            {host.handle}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0 },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  host: { width: AVATAR_SIZE + SPACING.lg, alignItems: 'center' },
  ring: {
    marginBottom: -SPACING.md,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.live,
  },
}));
