import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/lib/formatting/numbers';
import type { RefusedFile } from '@/stores/uploads/localMedia';

const MAX_LISTED_FILES = 5;

export function RefusedFilesNotice({
  files,
  onDismiss,
}: {
  files: RefusedFile[];
  onDismiss: () => void;
}): ReactElement | null {
  if (files.length === 0) return null;
  const lines = [
    `${formatCount(files.length, 'file was', 'files were')} left out.`,
    ...files.slice(0, MAX_LISTED_FILES).map(({ name, message }) => `${name}: ${message}`),
  ];
  return (
    <Notice
      icon="alert-circle-outline"
      isError
      message={lines.join('\n')}
      action={{ label: 'OK', onPress: onDismiss }}
    />
  );
}
