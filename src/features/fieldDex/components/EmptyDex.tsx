import BookHeart from 'lucide-react-native/icons/book-heart';
import Camera from 'lucide-react-native/icons/camera';

import { ActionButton, MessagePanel, ScreenScroll } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { BadgeProgressCard } from './BadgeProgressCard';

export function EmptyDex() {
  const navigation = useAppNavigation();
  return (
    <ScreenScroll>
      <BadgeProgressCard speciesCount={0} />
      <MessagePanel
        icon={BookHeart}
        title="Start your collection"
        message="Photograph a plant or an animal, or record a bird call. Every species you save appears here."
      >
        <ActionButton
          label="Identify a species"
          icon={Camera}
          onPress={() => navigation.navigate('Identify')}
        />
      </MessagePanel>
    </ScreenScroll>
  );
}
