import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { LandscapeFrame } from '@/components/artwork/LandscapeFrame';
import { LocalImage } from '@/components/media/LocalImage';
import { SignedImage } from '@/components/media/SignedImage';
import type { EventSummary } from '@/domain/events/eventViews';
import { selectCoverLandscape } from '@/lib/artwork/landscapes';
import type { LocalMedia } from '@/stores/uploads/localMedia';

interface CoverPhotoProps {
  cover: EventSummary['cover'];
  /** Takes precedence while it has not been uploaded. */
  localCover?: LocalMedia | null;
}

/** Fills its parent. Renders nothing without a cover. */
export function CoverPhoto({ cover, localCover }: CoverPhotoProps): ReactNode {
  if (localCover) return <LocalImage media={localCover} style={StyleSheet.absoluteFill} />;
  return (
    cover && (
      <SignedImage testID="event-cover" {...cover} contentFit="cover" style={StyleSheet.absoluteFill} />
    )
  );
}

interface EventCoverProps extends Pick<CoverPhotoProps, 'localCover'> {
  event: EventSummary;
  style: StyleProp<ViewStyle>;
}

/** The event's photo or, without one, a drawn landscape. */
export function EventCover({ event: { id, cover }, localCover, style }: EventCoverProps): ReactElement {
  return (
    <View style={style}>
      {cover || localCover ? (
        <CoverPhoto cover={cover} localCover={localCover} />
      ) : (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <LandscapeFrame landscape={selectCoverLandscape(id)} />
        </View>
      )}
    </View>
  );
}
