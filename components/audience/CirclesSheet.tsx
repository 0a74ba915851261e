import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { CircleIcon } from '@/components/circles/CircleIcon';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton, SkeletonRow } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { CircleView } from '@/domain/circles/circleSchemas';
import { MAX_AUDIENCE_CIRCLES } from '@/domain/limits';
import { useCirclesQuery } from '@/hooks/circles/useCircles';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';
import { formatCount } from '@/lib/formatting/numbers';
import { showToast } from '@/stores/toastStore';

interface CircleChoices {
  circleIds: string[];
  onChange: (circleIds: string[]) => void;
}

function CircleChoiceList({
  circles,
  circleIds,
  onChange,
}: CircleChoices & { circles: CircleView[] }): ReactElement {
  function toggleCircle(circleId: string): void {
    const otherIds = circles.map(({ id }) => id).filter((id) => id !== circleId && circleIds.includes(id));
    if (circleIds.includes(circleId)) onChange(otherIds);
    else if (otherIds.length < MAX_AUDIENCE_CIRCLES) onChange([...otherIds, circleId]);
    else showToast({ message: `Choose up to ${MAX_AUDIENCE_CIRCLES} circles.` });
  }

  if (circles.length === 0) {
    return (
      <Text color="textSecondary" isCentered>
        You have no circles yet. A circle is a private list of people, such as Family or Clients.
      </Text>
    );
  }
  return (
    <ScrollView>
      {circles.map(({ id, name, memberCount }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          picture={<CircleIcon />}
          label={name}
          detail={formatCount(memberCount, 'member')}
          isChecked={circleIds.includes(id)}
          onPress={() => toggleCircle(id)}
        />
      ))}
    </ScrollView>
  );
}

export function CirclesSheet({
  isOpen,
  onClose,
  ...choices
}: CircleChoices & { isOpen: boolean; onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const circlesQuery = useCirclesQuery(isOpen);
  const { closeAndRun, runDeferred } = useDeferredAction(onClose);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} onClosed={runDeferred} title="Choose circles">
      <QueryBoundary
        query={circlesQuery}
        loadingView={
          <Skeleton>
            <SkeletonRow />
          </Skeleton>
        }
      >
        {(circles) => <CircleChoiceList circles={circles} {...choices} />}
      </QueryBoundary>
      <Button
        label="Manage circles"
        variant="secondary"
        onPress={() => closeAndRun(() => navigation.navigate('Circles'))}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
