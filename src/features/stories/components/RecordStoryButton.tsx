import Mic from 'lucide-react-native/icons/mic';

import { ActionButton } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function RecordStoryButton() {
  const navigation = useAppNavigation();
  return (
    <ActionButton
      label="Record your story"
      icon={Mic}
      onPress={() => navigation.navigate('RecordStory')}
    />
  );
}
