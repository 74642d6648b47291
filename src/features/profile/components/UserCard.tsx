import Pencil from 'lucide-react-native/icons/pencil';

import { AppText, Card, Column, Row } from '@/components/ui';
import { UserAvatar } from '@/components/UserAvatar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentUser } from '@/hooks/useUser';
import { colors } from '@/theme';

export function UserCard() {
  const navigation = useAppNavigation();
  const user = useCurrentUser();

  return (
    <Card
      accessibilityLabel={`Edit profile, ${user.displayName}, @${user.handle}, ${user.region}`}
      onPress={() => navigation.navigate('ProfileEditor')}
    >
      <Row gap="md">
        <UserAvatar user={user} size={56} />
        <Column flex={1}>
          <AppText variant="heading" numberOfLines={2}>
            {user.displayName}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            @{user.handle} · {user.region}
          </AppText>
        </Column>
        <Pencil size={20} color={colors.primary} />
      </Row>
    </Card>
  );
}
