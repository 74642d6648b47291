import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Upload from 'lucide-react-native/icons/upload';
import { StyleSheet } from 'react-native';

import { ActionButton, AppText, Column, IconTile, Notice, Row } from '@/components/ui';
import { spacing } from '@/theme';
import type { DraftShape } from '@domain/fields/draftShape';

import type { ImportController } from '../hooks/useBoundaryImport';
import { ContinueButton } from './ContinueButton';
import { ShapeFigures } from './ShapeFigures';

interface UploadPanelProps {
  shape: DraftShape | null;
  fileImport: ImportController;
  onContinue: () => void;
}

function describeFile(
  { fileName, polygonIndex, hasMorePolygons }: ImportController,
  isValid: boolean,
) {
  if (fileName === null) {
    const caption = 'GeoJSON, KML or KMZ, up to 5 MB';
    return { icon: FileUp, tone: 'green', title: 'Upload a boundary file', caption } as const;
  }
  const appearance = isValid
    ? ({ icon: FileCheck, tone: 'green', caption: 'Check that this is your land' } as const)
    : ({ icon: FileX, tone: 'red', caption: 'Nothing was saved' } as const);
  if (polygonIndex === 0 && !hasMorePolygons) return { ...appearance, title: fileName };

  const caption = `Boundary ${polygonIndex + 1} · ${hasMorePolygons ? 'more follow' : 'the last one'}`;
  return { ...appearance, title: fileName, caption };
}

export function UploadPanel({ shape, fileImport, onContinue }: UploadPanelProps) {
  const { errorText, isReading, chooseFile } = fileImport;
  const { icon, tone, title, caption } = describeFile(fileImport, shape !== null);

  return (
    <>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column flex={1}>
          <AppText variant="smallStrong" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </Column>
        {shape && (
          <ActionButton
            label="Change"
            accessibilityLabel="Change file"
            variant="text"
            size="compact"
            isLoading={isReading}
            onPress={chooseFile}
            style={styles.changeButton}
          />
        )}
      </Row>
      {errorText && <Notice tone="red" icon={CircleAlert} {...errorText} />}
      {shape && (
        <ShapeFigures
          areaHa={shape.areaHa}
          lengthLabel="Perimeter"
          lengthMeters={shape.perimeterMeters}
        />
      )}
      <Row gap="md">
        {fileImport.hasMorePolygons && (
          <ActionButton
            label="Skip"
            accessibilityLabel="Skip to the next boundary"
            icon={SkipForward}
            variant="outline"
            isDisabled={isReading}
            onPress={fileImport.readNextPolygon}
          />
        )}
        {shape ? (
          <ContinueButton shape={shape} onPress={onContinue} />
        ) : (
          <ActionButton
            label="Choose a file"
            icon={Upload}
            isLoading={isReading}
            onPress={chooseFile}
            style={styles.chooseButton}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  changeButton: { marginRight: -spacing.md, marginVertical: -spacing.xs },
  chooseButton: { flex: 1 },
});
