import type { EventKind, RsvpAnswer, StopValues } from './eventSchemas';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import type { City } from '@/domain/cities/cities';
import type { SignedFile } from '@/domain/media/mediaViews';
import type { Audience, PrivacyLevel } from '@/domain/visibility/audience';

export interface EventStop extends StopValues {
  city: City;
  startsAtMs: number;
  endsAtMs: number;
  /** The name of the city's time zone at the start, such as "CEST" or "GMT-5". */
  zoneName: string;
}

/** What a list shows of an event. */
export interface EventSummary {
  id: string;
  host: AccountSummary;
  title: string;
  kind: EventKind;
  privacy: PrivacyLevel;
  cover: { file: SignedFile; thumbHash: string } | null;
  stopCount: number;
  /** The first stop that has not ended, or the last stop of a past event. */
  nextStop: EventStop;
  status: 'upcoming' | 'past' | 'cancelled';
  viewerAnswer: RsvpAnswer | null;
}

export interface EventView extends EventSummary {
  description: string;
  stops: EventStop[];
  answerCounts: Record<RsvpAnswer, number>;
  hostDetails: { audience: Audience; coverMediaId: string | null } | null;
}
