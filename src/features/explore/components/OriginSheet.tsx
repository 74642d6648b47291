import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';

import { OptionSheet } from '@/components/ui';
import { useFields } from '@/hooks/useFields';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { formatArea } from '@domain/format/units';

interface OriginSheetProps {
  /** Null selects the device's location. */
  selectedFieldId: string | null;
  onSelect: (fieldId: string | null) => void;
  onClose: () => void;
}

export function OriginSheet({ selectedFieldId, onSelect, onClose }: OriginSheetProps) {
  const fields = useFields();
  const unitSystem = useUnitSystem();
  const choices = [
    { fieldId: null, label: 'My location', description: 'Where you are now', icon: LocateFixed },
    ...fields.map(field => ({
      fieldId: field.id,
      label: field.name,
      description: formatArea(field.areaHa, unitSystem),
      icon: MapIcon,
    })),
  ];
  const options = choices.map(({ fieldId, ...choice }) => ({
    ...choice,
    isSelected: fieldId === selectedFieldId,
    onSelect: () => onSelect(fieldId),
  }));
  return <OptionSheet title="Explore around" options={options} onClose={onClose} />;
}
