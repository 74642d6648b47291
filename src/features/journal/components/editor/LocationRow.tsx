import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';

import { IconTile, ListRow, OptionSheet, showErrorToast } from '@/components/ui';
import { useDevice } from '@/hooks/useDependencies';
import type { DeviceLocation } from '@/hooks/useDeviceLocation';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { describeAccuracy, formatCoordinates } from '@domain/journal/labels';

import type { RecordEditorState } from '../../hooks/useRecordEditor';

const LOCATING_LABELS = { title: 'Finding your location…', subtitle: 'You can save without it' };
const LABELS_BY_STATUS: Record<DeviceLocation['status'] | 'idle', typeof LOCATING_LABELS> = {
  idle: { title: 'No location', subtitle: 'Tap to add one' },
  locating: LOCATING_LABELS,
  located: LOCATING_LABELS,
  denied: { title: 'No location', subtitle: 'Location access is off' },
  unavailable: { title: 'No location', subtitle: 'No GPS signal here' },
};

interface LocationRowProps {
  editor: RecordEditorState;
  deviceStatus: DeviceLocation['status'];
  onOpenMap: () => void;
}

export function LocationRow({
  editor: { draft, updateDraft },
  deviceStatus,
  onOpenMap,
}: LocationRowProps) {
  const { location, locatingSinceMs } = draft;
  const { permissions } = useDevice();
  const unitSystem = useUnitSystem();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const labels = location
    ? {
        title: formatCoordinates(location.position),
        subtitle: describeAccuracy(location, unitSystem),
      }
    : LABELS_BY_STATUS[locatingSinceMs === null ? 'idle' : deviceStatus];

  function startLocating() {
    updateDraft({ location: null, locatingSinceMs: Date.now() });
  }

  function handleOpenSettings() {
    startLocating();
    permissions.openSettings().catch(showErrorToast);
  }

  const options = [
    deviceStatus === 'denied'
      ? {
          label: 'Open Settings',
          description: 'Allow location access to tag entries as you go',
          icon: Settings,
          onSelect: handleOpenSettings,
        }
      : { label: 'Use my current location', icon: LocateFixed, onSelect: startLocating },
    { label: 'Choose on the map', icon: MapPinned, onSelect: onOpenMap },
    {
      label: 'Save without a location',
      icon: MapPinOff,
      onSelect: () => updateDraft({ location: null, locatingSinceMs: null }),
    },
  ];

  return (
    <>
      <ListRow
        {...labels}
        leading={
          <IconTile icon={location ? MapPin : MapPinOff} tone={location ? 'green' : 'neutral'} />
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet title="Location" options={options} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
