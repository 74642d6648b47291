import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CameraViewfinder } from '@/components/capture/CameraViewfinder';
import { Column, SegmentedControl, Tag } from '@/components/ui';
import { RecordPhoto } from '@/features/journal/components/RecordPhoto';
import { useCachedLocator } from '@/features/journal/hooks/useCachedLocator';
import type { JournalItem } from '@/features/journal/services/journalItems';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatLocalDate } from '@domain/journal/zonedTime';

import { useRepeatDraft } from '../hooks/useRepeatDraft';
import { DirectionTag } from './DirectionTag';

const OVERLAY_OPACITIES = { off: 0, faint: 0.4, strong: 0.7 };
const OVERLAY_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'faint', label: 'Faint' },
  { value: 'strong', label: 'Strong' },
] as const;

/** The camera, with the photo of `item` as an overlay and the direction to its position. */
export function RepeatCamera({ item }: { item: JournalItem }) {
  const { record } = item;
  const navigation = useAppNavigation();
  const location = useDeviceLocation();
  const locator = useCachedLocator(item.mediaLocator);
  const openRepeatDraft = useRepeatDraft(record);
  const [overlayLevel, setOverlayLevel] = useState<keyof typeof OVERLAY_OPACITIES>('faint');
  const hasOverlay = useIsOnline() || (locator !== null && 'uri' in locator);
  const overlayStyle = [StyleSheet.absoluteFill, { opacity: OVERLAY_OPACITIES[overlayLevel] }];

  return (
    <CameraViewfinder
      rationale="Wildacre needs the camera to repeat this photo."
      header={
        record.location && <DirectionTag location={location} target={record.location.position} />
      }
      overlay={
        hasOverlay && (
          <RecordPhoto
            locator={locator}
            accessibilityLabel="Earlier photo"
            placeholder={null}
            style={overlayStyle}
          />
        )
      }
      modeSwitch={
        hasOverlay && (
          <SegmentedControl
            options={OVERLAY_OPTIONS}
            value={overlayLevel}
            onChange={setOverlayLevel}
            surface="dark"
          />
        )
      }
      onClose={() => navigation.goBack()}
      onCapture={photo => openRepeatDraft(photo, location.fix)}
    >
      <Column flex={1} align="center" justify="flex-end" style={styles.hint}>
        <Tag
          tone="dark"
          label={
            hasOverlay
              ? `Line up with the photo from ${formatLocalDate(record.takenAt)}`
              : 'The earlier photo isn’t on this phone'
          }
        />
      </Column>
    </CameraViewfinder>
  );
}

const styles = StyleSheet.create({
  hint: { pointerEvents: 'none' },
});
