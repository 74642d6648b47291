import { StyleSheet } from 'react-native';

import { ChoiceChip, Column, FormInput, Row, SegmentedControl } from '@/components/ui';
import { spacing } from '@/theme';
import { QUANTITY_UNIT_LABELS } from '@domain/journal/labels';
import { quantityUnitSchema } from '@domain/journal/record';

import type { RecordEditorState } from '../../hooks/useRecordEditor';

const COMMON_COVER_CROPS = ['Cereal rye', 'Oats', 'Crimson clover', 'Hairy vetch', 'Buckwheat'];

export function PlantingInputs({
  editor: { draft, control, updateDraft },
}: {
  editor: RecordEditorState;
}) {
  const isCoverCrop = draft.type === 'cover_crop';
  const unitOptions = quantityUnitSchema.options
    .filter(unit => unit !== 'plants' || !isCoverCrop)
    .map(unit => ({ value: unit, label: QUANTITY_UNIT_LABELS[unit] }));

  return (
    <>
      <Column gap="xs">
        <FormInput
          control={control}
          name="speciesName"
          label="Species or seed mix"
          placeholder="Common or scientific name"
          autoCorrect={false}
        />
        {isCoverCrop && draft.speciesName === '' && (
          <Row wrap style={styles.suggestions}>
            {COMMON_COVER_CROPS.map(speciesName => (
              <ChoiceChip
                key={speciesName}
                label={speciesName}
                onPress={() => updateDraft({ speciesName })}
              />
            ))}
          </Row>
        )}
      </Column>
      <Column gap="sm">
        <FormInput
          control={control}
          name="amountText"
          label="Quantity (optional)"
          placeholder={isCoverCrop ? 'Seed weight or rate' : 'Number of plants, or seed weight'}
          inputMode="decimal"
        />
        <SegmentedControl
          options={unitOptions}
          value={draft.unit}
          onChange={unit => updateDraft({ unit })}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { columnGap: spacing.sm },
});
