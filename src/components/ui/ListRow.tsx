import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Defaults to no limit. */
  subtitleLineCount?: number;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable, in which case it must not be a control. */
  trailing?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  titleColor,
  leading,
  isSelected,
  onPress,
  trailing = onPress && <ChevronRight size={20} color={colors.textMuted} />,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column flex={1}>
        <AppText variant="smallStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-selected={isSelected} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm + spacing.xxs,
  },
});
