import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { useDevice } from '@/hooks/useDependencies';
import { usePermission } from '@/hooks/usePermission';
import type { PermissionKind } from '@/platform/permissions';

import { ActionButton, MessagePanel, showErrorToast } from './ui';

const DENIED_APPEARANCES = {
  camera: { icon: CameraOff, title: 'Camera access is off' },
  microphone: { icon: MicOff, title: 'Microphone access is off' },
  location: { icon: MapPinOff, title: 'Location access is off' },
};

interface PermissionProps {
  kind: PermissionKind;
  /** Tells the user why this screen needs the permission. */
  rationale: string;
  children?: ReactNode;
}

/** The denied state of a permission. `children` are alternative actions. */
export function PermissionExplainer({ kind, rationale, children }: PermissionProps) {
  const { permissions } = useDevice();
  return (
    <MessagePanel {...DENIED_APPEARANCES[kind]} tone="amber" message={rationale}>
      <ActionButton
        label="Open Settings"
        icon={Settings}
        onPress={() => void permissions.openSettings().catch(showErrorToast)}
      />
      {children}
    </MessagePanel>
  );
}

/** Requests `kind`, and renders `children` once it is granted. */
export function PermissionGate({ kind, rationale, children }: PermissionProps) {
  const permission = usePermission(kind);
  if (permission === 'denied') return <PermissionExplainer kind={kind} rationale={rationale} />;
  return permission === 'granted' ? children : null;
}
