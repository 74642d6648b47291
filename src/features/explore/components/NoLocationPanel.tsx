import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';

import { PermissionExplainer } from '@/components/PermissionGate';
import { ActionButton, MessagePanel } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { DeviceLocation } from '@/hooks/useDeviceLocation';
import { useFields } from '@/hooks/useFields';

interface NoLocationPanelProps {
  status: DeviceLocation['status'];
  onChooseField: () => void;
}

/** Explains why there is no position yet, and offers a field as the origin instead. */
export function NoLocationPanel({ status, onChooseField }: NoLocationPanelProps) {
  const navigation = useAppNavigation();
  const hasFields = useFields().length > 0;
  const fieldButton = (
    <ActionButton
      label={hasFields ? 'Explore around a field' : 'Map a field to explore'}
      variant="outline"
      icon={MapIcon}
      onPress={hasFields ? onChooseField : () => navigation.navigate('MapEditor', {})}
    />
  );

  if (status === 'denied') {
    return (
      <PermissionExplainer
        kind="location"
        rationale="With no location, we can’t tell what’s near you. You can still explore around a field."
      >
        {fieldButton}
      </PermissionExplainer>
    );
  }
  if (status === 'unavailable') {
    return (
      <MessagePanel
        icon={LocateOff}
        tone="amber"
        title="No location yet"
        message="Your phone can’t find where you are. Check that location is on, or step outside."
      >
        {fieldButton}
      </MessagePanel>
    );
  }
  return (
    <MessagePanel
      icon={LocateFixed}
      title="Finding your location"
      message="This usually takes a few seconds."
    >
      {fieldButton}
    </MessagePanel>
  );
}
