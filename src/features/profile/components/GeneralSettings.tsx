import BookOpen from 'lucide-react-native/icons/book-open';
import Mic from 'lucide-react-native/icons/mic';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { Card, Divider, OptionSheet, showErrorToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDevice } from '@/hooks/useDependencies';
import { useUnitSystemSetting } from '@/hooks/useUnitSystem';
import { unitSystemSchema, type UnitSystem } from '@domain/format/units';

import { SettingRow } from './SettingRow';

const UNIT_SYSTEM_OPTIONS: Record<UnitSystem, { label: string; description: string }> = {
  metric: { label: 'Metric', description: 'Hectares, kilometers and °C' },
  imperial: { label: 'Imperial', description: 'Acres, miles and °F' },
};

export function GeneralSettings() {
  const navigation = useAppNavigation();
  const { userId } = useAccount();
  const { permissions } = useDevice();
  const { unitSystem, setUnitSystem } = useUnitSystemSetting();
  const [isUnitPickerOpen, setIsUnitPickerOpen] = useState(false);

  return (
    <Card padding="rows">
      <SettingRow
        icon={Star}
        title="Points history"
        onPress={() => navigation.navigate('PointsHistory')}
      />
      <Divider />
      <SettingRow
        icon={Mic}
        title="Your stories"
        onPress={() => navigation.navigate('UserStories', { userId })}
      />
      <Divider />
      <SettingRow
        icon={Ruler}
        title="Units"
        subtitle={UNIT_SYSTEM_OPTIONS[unitSystem].label}
        onPress={() => setIsUnitPickerOpen(true)}
      />
      <Divider />
      <SettingRow
        icon={ShieldCheck}
        title="Permissions"
        subtitle="Camera, microphone and location"
        onPress={() => void permissions.openSettings().catch(showErrorToast)}
      />
      <Divider />
      <SettingRow
        icon={BookOpen}
        title="Data credits"
        onPress={() => navigation.navigate('DataCredits')}
      />
      {isUnitPickerOpen && (
        <OptionSheet
          title="Units"
          options={unitSystemSchema.options.map(option => ({
            ...UNIT_SYSTEM_OPTIONS[option],
            isSelected: option === unitSystem,
            onSelect: () => setUnitSystem(option),
          }))}
          onClose={() => setIsUnitPickerOpen(false)}
        />
      )}
    </Card>
  );
}
