import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { getUserMessage } from '@/api/errors';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { colors, radii, spacing, TONES, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface NoticeProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Notice({ title, message, tone = 'blue', icon: Icon = Info }: NoticeProps) {
  const { background, foreground } = TONES[tone];
  const isAlert = tone === 'red';
  useVoiceOverAnnouncement(isAlert ? message : undefined);

  return (
    <Row
      accessible
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      gap="md"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon size={20} color={colors[foreground]} />
      <Column flex={1}>
        {title !== undefined && (
          <AppText variant="smallStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText color={foreground}>{message}</AppText>
      </Column>
    </Row>
  );
}

/** Explains the failure of a mutation. Renders nothing while `error` is null. */
export function ErrorNotice({ title, error }: { title?: string; error: Error | null }) {
  if (!error) return null;
  return <Notice tone="red" icon={CircleAlert} title={title} message={getUserMessage(error)} />;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
});
