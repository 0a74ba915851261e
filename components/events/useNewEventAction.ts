import { useNavigation } from '@react-navigation/native';
import type { ButtonProps } from '@/components/ui/Button';

export function useNewEventAction(): ButtonProps {
  const navigation = useNavigation();
  return { label: 'New event', icon: 'add', onPress: () => navigation.navigate('EventEditor', {}) };
}
