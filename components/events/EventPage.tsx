import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EventCover } from './EventCover';
import { EventDetails } from './EventDetails';
import { EventMenu } from './EventMenu';
import { RsvpBar } from './RsvpBar';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { EventView } from '@/domain/events/eventViews';
import { useQueuedCover } from '@/hooks/events/useCoverPicker';
import { useColors } from '@/hooks/ui/useTheme';
import { SIZES } from '@/lib/theme/metrics';

/** Of the part below the status bar. */
const COVER_ASPECT_RATIO = 1.75;

/** The cover runs under the status bar and the header, which turns opaque once the cover has scrolled past it. */
export function EventPage({ event }: { event: EventView }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const queuedCover = useQueuedCover(event.hostDetails?.coverMediaId);
  const coverHeight = useWindowDimensions().width / COVER_ASPECT_RATIO;
  const [isOverCover, setIsOverCover] = useState(true);

  return (
    <Screen isUnderStatusBar>
      {isFocused && isOverCover && <StatusBar style="light" />}
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <LinearGradient
          colors={isOverCover ? [colors.scrim, colors.transparent] : [colors.background, colors.background]}
          style={StyleSheet.absoluteFill}
        />
        <ScreenHeader
          title={isOverCover ? undefined : event.title}
          isOnMedia={isOverCover}
          actions={<EventMenu event={event} isOnMedia={isOverCover} />}
        />
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsOverCover(nativeEvent.contentOffset.y < coverHeight - SIZES.header)
        }
      >
        <EventCover event={event} localCover={queuedCover} style={{ height: insets.top + coverHeight }} />
        <OfflineBanner />
        <EventDetails event={event} />
      </ScrollView>
      <RsvpBar event={event} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 } });
