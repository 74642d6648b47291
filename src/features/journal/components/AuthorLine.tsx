import { AppText, Row } from '@/components/ui';
import { UserAvatar } from '@/components/UserAvatar';
import { useUser } from '@/hooks/useUser';

export function AuthorLine({ userId }: { userId: string }) {
  const author = useUser(userId).data;
  return (
    <Row gap="xs">
      {author && <UserAvatar user={author} size={22} />}
      <Row flex={1}>
        <AppText variant="captionMedium" color="textSecondary" numberOfLines={1}>
          {author?.displayName ?? 'A collaborator'}
        </AppText>
      </Row>
    </Row>
  );
}
