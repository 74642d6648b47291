import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { colors, MAX_FONT_SCALE, radii, spacing, textVariants } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IsInsideSheetContext } from './Sheet';
import { Column, Row } from './Stack';

export interface InputFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps `label` for screen readers only, for a search box. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  icon?: LucideIcon;
}

export function InputField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  icon: Icon,
  secureTextEntry,
  ...inputProps
}: InputFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // The sheet rises above the keyboard only for its own input component.
  const Input = use(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;
  const caption = errorMessage ?? hint;
  useVoiceOverAnnouncement(errorMessage);

  return (
    <Column gap="xs">
      {!isLabelHidden && <AppText variant="smallStrong">{label}</AppText>}
      <Row
        style={[styles.box, isFocused && styles.focusedBox, !!errorMessage && styles.invalidBox]}
      >
        {Icon && <Icon size={20} color={colors.textMuted} style={styles.icon} />}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          secureTextEntry={secureTextEntry && !isRevealed}
          // iOS scrolls a multiline input clear of the keyboard only if it does not scroll itself.
          scrollEnabled={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
      {caption !== undefined && (
        <AppText
          variant="caption"
          color={errorMessage ? 'redText' : 'textMuted'}
          aria-live="polite"
        >
          {caption}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.red, boxShadow: `0 0 0 1px ${colors.red}` },
  icon: { marginLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: spacing.md,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },
  multilineInput: { minHeight: 120, textAlignVertical: 'top' },
});
