import Search from 'lucide-react-native/icons/search';

import { ActionButton } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function FindFriendsButton({ variant }: { variant?: 'primary' | 'outline' }) {
  const navigation = useAppNavigation();
  return (
    <ActionButton
      label="Find friends"
      icon={Search}
      variant={variant}
      onPress={() => navigation.navigate('UserSearch')}
    />
  );
}
