import { StyleSheet, TextInput, View } from 'react-native';

import { AppText, Row } from '@/components/ui';
import { colors, radii } from '@/theme';
import { SIGN_IN_CODE_LENGTH } from '@domain/accounts/signIn';

interface CodeBoxesProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input overlays the boxes, so typing, pasting and autofill all work. */
export function CodeBoxes({ code, isInvalid, onChange }: CodeBoxesProps) {
  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        selectionColor={colors.transparent}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.red },
  // Android draws transparent text as black, and iOS ignores touches below an opacity of 0.01.
  input: { color: colors.card, opacity: 0.02 },
});
