import Binoculars from 'lucide-react-native/icons/binoculars';
import Camera from 'lucide-react-native/icons/camera';

import { ActionButton, MessagePanel } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function NoRecordsPanel() {
  const navigation = useAppNavigation();
  return (
    <MessagePanel
      icon={Binoculars}
      title="No records here yet"
      message="Nobody has published a sighting from this area. See what you can find."
    >
      <ActionButton
        label="Identify what you see"
        icon={Camera}
        onPress={() => navigation.navigate('Identify')}
      />
    </MessagePanel>
  );
}
