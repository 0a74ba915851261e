import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { MediaView } from '@/domain/media/mediaViews';

const COLLAPSED_LINE_COUNT = 3;
const NO_BREAK_SPACE = '\u00A0';

/** The caption and keywords. A tap shows all of a long one, which scrolls past `maxHeight`. */
export function MediaCaption({
  media,
  maxHeight,
}: {
  media: MediaView;
  maxHeight?: number;
}): ReactElement | null {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [media.id]);
  if (media.caption === '' && media.keywords.length === 0) return null;
  return (
    <ScrollView
      scrollEnabled={isExpanded && maxHeight !== undefined}
      style={[styles.container, { maxHeight }]}
    >
      <Text
        variant="callout"
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        onPress={() => setIsExpanded(!isExpanded)}
        suppressHighlighting
      >
        {media.caption !== '' && `${media.caption} `}
        <Text variant="callout" color="accentText">
          {media.keywords.map((keyword) => `#${keyword.replace(/ /g, NO_BREAK_SPACE)}`).join(' ')}
        </Text>
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 0 } });
