import Braces from 'lucide-react-native/icons/braces';
import Earth from 'lucide-react-native/icons/earth';
import FileText from 'lucide-react-native/icons/file-text';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { OptionSheet } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Field } from '@domain/fields/field';

import { useShareBoundary } from '../hooks/useShareBoundary';
import { DeleteFieldSheet } from './DeleteFieldSheet';
import { RenameFieldSheet } from './RenameFieldSheet';

const FORMAT_OPTIONS = [
  { format: 'geojson', label: 'GeoJSON', description: 'For QGIS and ArcGIS', icon: Braces },
  { format: 'kml', label: 'KML', description: 'For Google Earth and most map apps', icon: Earth },
] as const;

interface FieldActionsSheetProps {
  field: Field;
  isOpen: boolean;
  onClose: () => void;
}

/** The menu of a field. Keep it mounted, because an action's own sheet outlives the menu. */
export function FieldActionsSheet({ field, isOpen, onClose }: FieldActionsSheetProps) {
  const navigation = useAppNavigation();
  const isOwner = useAccount().userId === field.ownerId;
  const share = useShareBoundary(field);
  const [openSheet, setOpenSheet] = useState<'rename' | 'share' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const actions = [
    { label: 'Rename', icon: Pencil, isOwnerOnly: true, onSelect: () => setOpenSheet('rename') },
    {
      label: 'Edit boundary',
      icon: PenTool,
      isOwnerOnly: true,
      onSelect: () => navigation.navigate('MapEditor', { fieldId: field.id }),
    },
    { label: 'Share boundary', icon: Share2, onSelect: () => setOpenSheet('share') },
    {
      label: 'Field report',
      icon: FileText,
      onSelect: () => navigation.navigate('FieldReport', { fieldId: field.id }),
    },
    {
      label: 'Delete field',
      icon: Trash,
      isOwnerOnly: true,
      isDestructive: true,
      onSelect: () => setOpenSheet('delete'),
    },
  ];

  if (isOpen) {
    const options = actions.filter(action => isOwner || !action.isOwnerOnly);
    return <OptionSheet title={field.name} options={options} onClose={onClose} />;
  }
  switch (openSheet) {
    case 'rename':
      return <RenameFieldSheet field={field} onClose={closeSheet} />;
    case 'share': {
      const options = FORMAT_OPTIONS.map(option => ({
        ...option,
        onSelect: () => share.mutate(option.format),
      }));
      return <OptionSheet title="Share boundary" options={options} onClose={closeSheet} />;
    }
    case 'delete':
      return <DeleteFieldSheet field={field} onClose={closeSheet} />;
    case null:
      return null;
  }
}
