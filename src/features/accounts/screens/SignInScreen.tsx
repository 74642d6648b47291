import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import {
  ActionButton,
  AppText,
  Column,
  ErrorNotice,
  FocusedStatusBar,
  FormInput,
  KeyboardAvoider,
} from '@/components/ui';
import type { SignInScreenProps } from '@/navigation/types';
import { colors, radii, SCREEN_MARGIN, spacing } from '@/theme';
import Logo from '@assets/images/logo.svg';
import WelcomeLandscape from '@assets/images/welcome.svg';
import { emailSchema } from '@domain/accounts/signIn';

import { EMAIL_INPUT_PROPS } from '../components/emailInputProps';
import { useCodeRequest } from '../hooks/useCodeRequest';

const formSchema = z.object({ email: emailSchema });

export function SignInScreen({ navigation }: SignInScreenProps<'Welcome'>) {
  const insets = useSafeAreaInsets();
  const codeRequest = useCodeRequest();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '' } });
  const submitForm = form.handleSubmit(({ email }) =>
    codeRequest.mutate({ email, password: null, isPasswordReset: false }),
  );

  return (
    <KeyboardAvoider>
      <FocusedStatusBar background="light" />
      <View style={styles.hero}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <WelcomeLandscape width="100%" height="100%" preserveAspectRatio="xMidYMin slice" />
        </View>
        <Column align="center" gap="xs" style={{ marginTop: insets.top + spacing.x4l }}>
          <Logo width={60} height={60} />
          <AppText variant="wordmark" color="primaryStrong" role="heading" allowFontScaling={false}>
            Wildacre
          </AppText>
          <AppText variant="body" color="textSecondary" align="center">
            Know your land. Bring it back to life.
          </AppText>
        </Column>
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} style={styles.panel}>
        <Column gap="md" style={[styles.form, { paddingBottom: insets.bottom + spacing.xs }]}>
          <AppText variant="smallStrong">Sign in or create an account</AppText>
          <FormInput
            {...EMAIL_INPUT_PROPS}
            control={form.control}
            name="email"
            isLabelHidden
            enterKeyHint="send"
            onSubmitEditing={() => void submitForm()}
          />
          <ErrorNotice error={codeRequest.error} />
          <Column>
            <ActionButton
              label={codeRequest.isError ? 'Try again' : 'Send me a code'}
              isLoading={codeRequest.isPending}
              onPress={() => void submitForm()}
            />
            <ActionButton
              label="Use a password instead"
              variant="text"
              size="compact"
              onPress={() => navigation.navigate('Password', { email: form.getValues('email') })}
            />
          </Column>
        </Column>
      </ScrollView>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, marginBottom: -radii.sheet, overflow: 'hidden' },
  panel: {
    flexGrow: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  form: { padding: SCREEN_MARGIN },
});
