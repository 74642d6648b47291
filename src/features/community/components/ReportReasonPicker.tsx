import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider, Touchable } from '@/components/ui';
import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme';
import {
  REPORT_REASON_LABELS,
  reportReasonSchema,
  type ReportReason,
} from '@domain/community/contentReport';

interface ReportReasonPickerProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReportReasonPicker({ value, onChange }: ReportReasonPickerProps) {
  return (
    <Card padding="rows">
      <View role="radiogroup" aria-label="Reason">
        {reportReasonSchema.options.map((reason, index) => {
          const isSelected = reason === value;
          const Icon = isSelected ? CircleCheck : Circle;
          return (
            <Fragment key={reason}>
              {index > 0 && <Divider />}
              <Touchable
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(reason)}
                style={styles.option}
              >
                <Icon size={22} color={isSelected ? colors.primary : colors.inputBorder} />
                <AppText variant={isSelected ? 'smallStrong' : 'smallMedium'} style={styles.label}>
                  {REPORT_REASON_LABELS[reason]}
                </AppText>
              </Touchable>
            </Fragment>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
  },
  label: { flex: 1 },
});
