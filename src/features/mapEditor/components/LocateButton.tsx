import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';

import { PermissionExplainer } from '@/components/PermissionGate';
import { IconButton, MessagePanel, Sheet } from '@/components/ui';

import type { CameraController } from '../hooks/useEditorCamera';

export function LocateButton({ camera }: { camera: CameraController }) {
  const { locateStatus } = camera;
  return (
    <>
      <IconButton
        icon={LocateFixed}
        label="Go to my location"
        variant="light"
        isLoading={locateStatus === 'locating'}
        onPress={camera.locateUser}
      />
      {(locateStatus === 'denied' || locateStatus === 'unavailable') && (
        <Sheet title="My location" onClose={camera.cancelLocating}>
          {locateStatus === 'denied' ? (
            <PermissionExplainer
              kind="location"
              rationale="Wildacre uses it to move the map to where you stand. You can also search for your land."
            />
          ) : (
            <MessagePanel
              icon={LocateOff}
              tone="amber"
              title="No GPS signal yet"
              message="Check that Location is on and step into the open, or search for your land."
            />
          )}
        </Sheet>
      )}
    </>
  );
}
