import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

interface JournalEmptyStateProps {
  ownerName: string;
  isOwner: boolean;
}

export function JournalEmptyState({ ownerName, isOwner }: JournalEmptyStateProps): ReactElement {
  const navigation = useNavigation();
  if (!isOwner) {
    return (
      <EmptyState
        icon="images-outline"
        title="Nothing to see yet"
        message={`Posts that ${ownerName} shares with you appear here.`}
      />
    );
  }
  return (
    <EmptyState
      icon="images-outline"
      title="Start your journal"
      message="What you post is kept here by day, uncropped."
      action={{ label: 'Post photos', icon: 'add', onPress: () => navigation.navigate('Compose') }}
    />
  );
}
