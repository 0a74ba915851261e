import type { CircleView } from '@/domain/circles/circleSchemas';
import type { Audience, MediaAudience } from '@/domain/visibility/audience';
import { isAudienceWithin, isLooserLevel } from '@/domain/visibility/compareAudiences';
import { formatCount } from '@/lib/formatting/numbers';

const MAX_LISTED_NAMES = 3;

/** What is known of an audience's grants. `circles` is undefined until it has loaded. */
interface GrantDetails {
  circles: CircleView[] | undefined;
  accountNames: string[];
}

function joinNames(names: string[], totalCount = names.length): string {
  const listedNames = names.slice(0, totalCount > MAX_LISTED_NAMES ? MAX_LISTED_NAMES - 1 : MAX_LISTED_NAMES);
  const otherCount = totalCount - listedNames.length;
  const parts = otherCount > 0 ? [...listedNames, formatCount(otherCount, 'other')] : listedNames;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

function describeCircles(circleIds: string[], allCircles: CircleView[] | undefined): string {
  if (!allCircles && circleIds.length > 0)
    return `The people in ${formatCount(circleIds.length, 'circle')} will see this`;
  const circles = allCircles?.filter(({ id }) => circleIds.includes(id)) ?? [];
  const [circle] = circles;
  if (!circle) return 'No circle is chosen, so only you will see this';
  if (circles.length > 1) return `The people in ${joinNames(circles.map(({ name }) => name))} will see this`;
  if (circle.memberCount === 0) return `Anyone you add to ${circle.name} will see this`;
  return `The ${formatCount(circle.memberCount, 'person', 'people')} in ${circle.name} will see this`;
}

function describeViewers({ privacy, circleIds, accountIds }: Audience, details: GrantDetails): string {
  switch (privacy) {
    case 'public':
      return 'Every Dayroll member can see this';
    case 'fans':
      return 'Your fans will see this';
    case 'friends':
      return 'Your friends, the fans you follow back, will see this';
    case 'circle':
      return describeCircles(circleIds, details.circles);
    case 'individuals':
      if (accountIds.length === 0) return 'No one is chosen, so only you will see this';
      return details.accountNames.length > 0
        ? `${joinNames(details.accountNames, accountIds.length)} will see this`
        : `${formatCount(accountIds.length, 'person', 'people')} will see this`;
    case 'private':
      return 'Only you will see this';
  }
}

/** Says in a sentence who will see content with `audience`, in an album with `albumAudience`. */
export function describeAudience(
  audience: MediaAudience,
  albumAudience: Audience | null,
  details: GrantDetails,
): string {
  const { privacy } = audience;
  if (privacy === 'inherit')
    return albumAudience
      ? `${describeViewers(albumAudience, details)}.`
      : 'Everyone who can see the album will see this.';
  const ownAudience = { ...audience, privacy };
  if (albumAudience && isLooserLevel(privacy, albumAudience.privacy))
    return `${describeViewers(albumAudience, details)}.`;
  const isEmpty =
    ['circle', 'individuals'].includes(privacy) &&
    audience.circleIds.length + audience.accountIds.length === 0;
  const isLimitedByAlbum =
    albumAudience !== null && !isEmpty && !isAudienceWithin(ownAudience, albumAudience);
  return `${describeViewers(ownAudience, details)}${isLimitedByAlbum ? ', if they can also see the album' : ''}.`;
}
