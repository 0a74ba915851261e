import type { ReactElement } from 'react';
import { NameForm } from '@/components/ui/NameForm';
import { Sheet } from '@/components/ui/Sheet';
import { circleNameSchema, type CircleView } from '@/domain/circles/circleSchemas';
import { useSaveCircleMutation } from '@/hooks/circles/useCircles';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';

interface CircleNameSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The circle to rename. Without it, the sheet creates one. */
  circle?: CircleView;
  onSaved?: (circleId: string) => void;
}

export function CircleNameSheet({ isOpen, onClose, circle, onSaved }: CircleNameSheetProps): ReactElement {
  const saveMutation = useSaveCircleMutation(circle?.id);
  const { closeAndRun, runDeferred } = useDeferredAction(onClose);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={runDeferred}
      title={circle ? 'Rename circle' : 'New circle'}
    >
      <NameForm
        label="Name"
        hint="Only you see a circle’s name and who is in it."
        schema={circleNameSchema}
        initialName={circle?.name}
        submitLabel={circle ? 'Save' : 'Create'}
        mutation={saveMutation}
        onSubmit={(name) =>
          saveMutation.mutate(name, { onSuccess: (circleId) => closeAndRun(() => onSaved?.(circleId)) })
        }
      />
    </Sheet>
  );
}
