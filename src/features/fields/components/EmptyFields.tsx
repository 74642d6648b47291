import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Upload from 'lucide-react-native/icons/upload';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, Column, Row } from '@/components/ui';
import { spacing } from '@/theme';
import EmptyFieldsIllustration from '@assets/images/empty-fields.svg';
import type { EditorMode } from '@domain/fields/fieldDraft';

import { useFieldDrafts } from '../hooks/useFieldDrafts';

interface EmptyFieldsProps {
  /** Shrinks the illustration, so that the main button is visible without scrolling. */
  isCompact: boolean;
  onStart: (mode: EditorMode) => void;
}

export function EmptyFields({ isCompact, onStart }: EmptyFieldsProps) {
  const hasDrafts = useFieldDrafts().length > 0;
  return (
    <Column gap="md">
      <View aria-hidden style={isCompact ? styles.compactIllustration : styles.illustration}>
        <EmptyFieldsIllustration width="100%" height="100%" />
      </View>
      <Column gap="xs" style={styles.introduction}>
        <AppText variant="title" role="heading" align="center">
          {hasDrafts ? 'Map another field' : 'Map your first field'}
        </AppText>
        <AppText variant="body" color="textSecondary" align="center">
          Outline your land to see its soil, water and wildlife, and what it is best suited to.
        </AppText>
      </Column>
      <ActionButton label="Draw on the map" icon={PenTool} onPress={() => onStart('draw')} />
      <Row gap="md" align="stretch">
        <ActionButton
          label="Drop a pin"
          icon={MapPin}
          variant="outline"
          size="compact"
          onPress={() => onStart('pin')}
          style={styles.secondaryAction}
        />
        <ActionButton
          label="Upload a file"
          icon={Upload}
          variant="outline"
          size="compact"
          onPress={() => onStart('upload')}
          style={styles.secondaryAction}
        />
      </Row>
      <ActionButton
        label="Walk the boundary"
        icon={Footprints}
        variant="text"
        size="compact"
        onPress={() => onStart('walk')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 250 },
  compactIllustration: { height: 130 },
  introduction: { marginBottom: spacing.sm },
  secondaryAction: { flexGrow: 1, flexShrink: 1 },
});
