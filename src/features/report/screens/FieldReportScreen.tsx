import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { FieldGate } from '@/components/FieldGate';
import {
  ActionButton,
  AppText,
  ErrorNotice,
  Notice,
  ScreenLayout,
  ScreenScroll,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootStackScreenProps } from '@/navigation/types';
import type { Field } from '@domain/fields/field';
import { toLocalDate } from '@domain/journal/zonedTime';
import type { ReportPeriod } from '@domain/report/reportPeriod';

import { PeriodPicker } from '../components/PeriodPicker';
import { ReportContents } from '../components/ReportContents';
import { ReportIntroduction } from '../components/ReportIntroduction';
import { UnsyncedNotice } from '../components/UnsyncedNotice';
import { useShareReport } from '../hooks/useShareReport';

export function FieldReportScreen({ route }: RootStackScreenProps<'FieldReport'>) {
  return (
    <FieldGate fieldId={route.params.fieldId}>{field => <FieldReport field={field} />}</FieldGate>
  );
}

function FieldReport({ field }: { field: Field }) {
  const isOnline = useIsOnline();
  const { shareReport, isPending, error } = useShareReport(field);
  const [period, setPeriod] = useState<ReportPeriod>(() => ({
    fromDate: null,
    toDate: toLocalDate(Date.now()),
  }));

  return (
    <ScreenLayout
      title="Field report"
      subtitle={field.name}
      footer={
        <>
          {isOnline ? (
            <ErrorNotice title="Couldn’t make the report" error={error} />
          ) : (
            <Notice
              tone="amber"
              icon={CloudOff}
              message="You’re offline. Reconnect to make a report."
            />
          )}
          <ActionButton
            label={isPending ? 'Making your report…' : 'Share PDF'}
            icon={Share2}
            isLoading={isPending}
            isDisabled={!isOnline}
            onPress={() => shareReport(period)}
          />
        </>
      }
    >
      <ScreenScroll>
        <UnsyncedNotice fieldId={field.id} />
        <ReportIntroduction field={field} />
        <PeriodPicker period={period} onChange={setPeriod} />
        <ReportContents />
        <AppText variant="caption" color="textMuted">
          Reports print Latin, Greek and Cyrillic letters. Emoji and other writing appear as [?].
        </AppText>
      </ScreenScroll>
    </ScreenLayout>
  );
}
