import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Avatar } from '@/components/accounts/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useContactsQuery } from '@/hooks/messages/useInbox';
import { SPACING } from '@/lib/theme/metrics';

const AVATAR_SIZE = 56;

/** The member's friends. Renders nothing without any. */
export function ContactStrip(): ReactElement | null {
  const navigation = useNavigation();
  const { items, loadNextPage } = useContactsQuery();
  if (items.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={(contact) => contact.id}
      onEndReached={loadNextPage}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: contact }) => (
        <Touchable
          aria-label={`Message ${contact.displayName}`}
          onPress={() => navigation.navigate('Conversation', { accountId: contact.id })}
          style={styles.contact}
        >
          <Avatar account={contact} size={AVATAR_SIZE} />
          <Text variant="caption" numberOfLines={1}>
            {contact.displayName}
          </Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  contact: { width: AVATAR_SIZE + SPACING.lg, alignItems: 'center', gap: SPACING.xs },
});
