import type { LucideIcon } from 'lucide-react-native';

import { ListRow } from '@/components/ui';
import { colors } from '@/theme';

interface SettingRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function SettingRow({ icon: Icon, isDestructive = false, ...props }: SettingRowProps) {
  return (
    <ListRow
      leading={<Icon size={20} color={isDestructive ? colors.redText : colors.primary} />}
      titleColor={isDestructive ? 'redText' : 'text'}
      {...props}
    />
  );
}
