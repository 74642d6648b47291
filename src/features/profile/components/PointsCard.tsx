import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Star from 'lucide-react-native/icons/star';

import { ActionButton, AppText, Card, IconTile, LinearMeter, Row } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentUser } from '@/hooks/useUser';
import { formatNumber } from '@domain/format/numbers';
import { CONSULTATION_COST_POINTS } from '@domain/points/points';

export function PointsCard() {
  const navigation = useAppNavigation();
  const { points, openRequestId } = useCurrentUser();
  const canRedeem = points >= CONSULTATION_COST_POINTS;
  const openConsultation = () => navigation.navigate('Consultation');

  return (
    <Card gap="md">
      <Row gap="sm">
        <IconTile icon={Star} tone="gold" size={32} />
        <Row accessible aria-label={`${points} points`} flex={1} align="baseline" gap="sm" wrap>
          <AppText variant="display">{formatNumber(points)}</AppText>
          <AppText color="textSecondary">points</AppText>
        </Row>
        {!canRedeem && (
          <AppText variant="captionStrong" color="goldText">
            {CONSULTATION_COST_POINTS - points} to go
          </AppText>
        )}
      </Row>
      <LinearMeter
        fraction={points / CONSULTATION_COST_POINTS}
        color="gold"
        trackColor="goldTint"
      />
      {openRequestId === null ? (
        <>
          <ActionButton
            label="Redeem consultation"
            icon={canRedeem ? MessagesSquare : Lock}
            size="compact"
            isDisabled={!canRedeem}
            onPress={openConsultation}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            <AppText variant="captionStrong" color="textSecondary">
              {CONSULTATION_COST_POINTS} {canRedeem ? 'points' : 'points needed'}
            </AppText>{' '}
            for a free talk with an ecologist
          </AppText>
        </>
      ) : (
        <ActionButton
          label="See your open consultation"
          variant="tint"
          size="compact"
          icon={CalendarClock}
          onPress={openConsultation}
        />
      )}
    </Card>
  );
}
