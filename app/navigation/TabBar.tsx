import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TabRoutes } from './routes';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

const TAB_ICONS: Record<keyof TabRoutes, { icon: IconName; selectedIcon: IconName }> = {
  Timeline: { icon: 'home-outline', selectedIcon: 'home' },
  Search: { icon: 'search-outline', selectedIcon: 'search' },
  Events: { icon: 'calendar-outline', selectedIcon: 'calendar' },
  Journal: { icon: 'person-outline', selectedIcon: 'person' },
};

const CREATE_BUTTON_INDEX = 2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  const tabs = state.routes.map(({ key, name }, index) => {
    const isSelected = index === state.index;
    const { icon, selectedIcon } = TAB_ICONS[name as keyof TabRoutes];
    function handlePress(): void {
      // A list scrolls to its top on this event.
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(name);
    }
    return (
      <Touchable
        key={key}
        testID={`tab-${name}`}
        aria-label={isSelected ? `${name}, selected` : name}
        onPress={handlePress}
        style={styles.tab}
      >
        <Icon
          name={isSelected ? selectedIcon : icon}
          size="lg"
          color={isSelected ? 'accent' : 'textSecondary'}
        />
        <Text
          variant="caption"
          weight={isSelected ? 'semibold' : undefined}
          color={isSelected ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={1.1}
        >
          {name}
        </Text>
      </Touchable>
    );
  });

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.slice(0, CREATE_BUTTON_INDEX)}
      <Touchable aria-label="New post" onPress={() => navigation.navigate('Capture')} style={styles.tab}>
        <View style={styles.createButton}>
          <Icon name="add" size="lg" color="textOnAccent" />
        </View>
      </Touchable>
      {tabs.slice(CREATE_BUTTON_INDEX)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, minHeight: SIZES.header + SPACING.xs, alignItems: 'center', justifyContent: 'center' },
  createButton: {
    width: 48,
    height: SIZES.compactControl,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
