import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, ListRow, Row } from '@/components/ui';
import { UserAvatar } from '@/components/UserAvatar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import type { User } from '@domain/accounts/user';

interface UserRowProps {
  user: User;
  subtitle?: string;
  /** Outside the pressable area, so it may contain controls. */
  trailing?: ReactNode;
}

/** A row that opens the public profile of `user`. */
export function UserRow({ user, subtitle = `@${user.handle}`, trailing }: UserRowProps) {
  const navigation = useAppNavigation();
  return (
    <Row gap="sm">
      <Column flex={1}>
        <ListRow
          title={user.displayName}
          subtitle={subtitle}
          subtitleLineCount={1}
          leading={<UserAvatar user={user} />}
          trailing={null}
          onPress={() => navigation.navigate('PublicProfile', { userId: user.id })}
        />
      </Column>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  trailing: { minHeight: MIN_TOUCH_SIZE + spacing.xl, justifyContent: 'center' },
});
