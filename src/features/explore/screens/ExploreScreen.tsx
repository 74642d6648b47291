import ScanSearch from 'lucide-react-native/icons/scan-search';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { IconButton, ScreenLayout, ScreenScroll, TabStrip } from '@/components/ui';
import type { RootStackScreenProps } from '@/navigation/types';

import { NoLocationPanel } from '../components/NoLocationPanel';
import { OriginSheet } from '../components/OriginSheet';
import { PlacesTab } from '../components/PlacesTab';
import { SpeciesTab } from '../components/SpeciesTab';
import { useExploreOrigin } from '../hooks/useExploreOrigin';

const TAB_OPTIONS = [
  { value: 'species', label: 'Species' },
  { value: 'places', label: 'Places' },
] as const;

export function ExploreScreen({ navigation }: RootStackScreenProps<'Explore'>) {
  const { origin, locationStatus, setFieldId } = useExploreOrigin();
  const [tab, setTab] = useState<'species' | 'places'>('species');
  const [isChoosingOrigin, setIsChoosingOrigin] = useState(false);
  const fieldId = origin?.field?.id ?? null;
  const TabContent = tab === 'species' ? SpeciesTab : PlacesTab;
  const handleChangeOrigin = () => setIsChoosingOrigin(true);

  return (
    <ScreenLayout
      title="Explore"
      isRoot
      actions={
        <>
          <IconButton
            icon={Search}
            label="Look up a species"
            variant="onDark"
            onPress={() => navigation.navigate('SpeciesSearch')}
          />
          <IconButton
            icon={ScanSearch}
            label="Identify a species"
            variant="light"
            size={40}
            onPress={() => navigation.navigate('Identify')}
          />
        </>
      }
    >
      <TabStrip options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {origin ? (
        <TabContent key={fieldId} origin={origin} onChangeOrigin={handleChangeOrigin} />
      ) : (
        <ScreenScroll>
          <NoLocationPanel status={locationStatus} onChooseField={handleChangeOrigin} />
        </ScreenScroll>
      )}
      {isChoosingOrigin && (
        <OriginSheet
          selectedFieldId={fieldId}
          onSelect={setFieldId}
          onClose={() => setIsChoosingOrigin(false)}
        />
      )}
    </ScreenLayout>
  );
}
