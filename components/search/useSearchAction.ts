import { StackActions, useNavigation } from '@react-navigation/native';
import type { ButtonProps } from '@/components/ui/Button';

/** The action of an empty state that other accounts would fill, on a screen above the tabs. */
export function useSearchAction(): ButtonProps {
  const navigation = useNavigation();
  return {
    label: 'Find accounts',
    icon: 'search',
    onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Search' })),
  };
}
