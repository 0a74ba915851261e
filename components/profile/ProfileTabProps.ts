import type { ReactElement } from 'react';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import type { PreviewViewer } from '@/domain/visibility/previewViewer';

/** What the list of a profile tab receives. It scrolls `header` with its rows. */
export interface ProfileTabProps {
  owner: AccountSummary;
  /** Set while the owner previews the profile as this viewer. */
  viewAs?: PreviewViewer;
  header: ReactElement;
  onRefresh: () => void;
}
