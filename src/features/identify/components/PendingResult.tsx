import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText, Column, Row, SkeletonBlock, SkeletonGroup } from '@/components/ui';
import { colors, spacing } from '@/theme';
import { isPhoto } from '@domain/journal/record';

import type { IdentificationSubject } from '../hooks/useIdentification';
import { FooterButton } from './FooterButton';
import { ResultLayout } from './ResultLayout';

const SCAN_DURATION_MS = 1500;

function ScanLine() {
  const topPercent = useSharedValue(20);
  const positionStyle = useAnimatedStyle(() => ({ top: `${topPercent.get()}%` }));
  useEffect(() => {
    topPercent.set(withRepeat(withTiming(88, { duration: SCAN_DURATION_MS }), -1, true));
  }, [topPercent]);
  return <Animated.View style={[styles.scanLine, positionStyle]} />;
}

interface PendingResultProps {
  subject: IdentificationSubject;
  /** Saves the capture without waiting for a slow request. */
  onSaveToJournal?: () => void;
}

export function PendingResult({ subject, onSaveToJournal }: PendingResultProps) {
  const hasPhoto = isPhoto(subject.media);
  return (
    <ResultLayout
      subject={subject}
      heroOverlay={hasPhoto && <ScanLine />}
      footer={
        onSaveToJournal && (
          <FooterButton label="Identify it later" variant="text" onPress={onSaveToJournal} />
        )
      }
    >
      <Row gap="md">
        <Column flex={1} aria-live="polite">
          <AppText variant="title" role="heading">
            {hasPhoto ? 'Looking closely…' : 'Listening closely…'}
          </AppText>
          <AppText color="textSecondary">This usually takes a few seconds.</AppText>
        </Column>
        <ActivityIndicator size="large" color={colors.primary} />
      </Row>
      <SkeletonGroup style={styles.skeleton}>
        <Row gap="sm">
          <SkeletonBlock width={124} height={24} radius="pill" />
          <SkeletonBlock width={100} height={24} radius="pill" />
        </Row>
        <SkeletonBlock height={68} radius="card" />
        <SkeletonBlock width="35%" height={18} />
        <SkeletonBlock height={72} radius="card" />
        <SkeletonBlock height={72} radius="card" />
      </SkeletonGroup>
    </ResultLayout>
  );
}

const styles = StyleSheet.create({
  scanLine: {
    position: 'absolute',
    width: '100%',
    height: 3,
    backgroundColor: colors.goldTint,
    boxShadow: `0 0 18px 6px ${colors.goldOnGreen}`,
  },
  skeleton: { gap: spacing.md },
});
