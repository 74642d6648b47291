import { doc } from 'firebase/firestore';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';

import { createDocumentSource } from '@/api/firestoreReads';
import {
  Card,
  IconTile,
  ListRow,
  QueryBoundary,
  ScreenLayout,
  ScreenScroll,
  SectionHeader,
  SkeletonRows,
  Tag,
} from '@/components/ui';
import { useBackend } from '@/hooks/useDependencies';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import {
  consultationRequestSchema,
  consultationStatusSchema,
  hasReachedStatus,
  type ConsultationStatus,
} from '@domain/consultations/consultation';
import { formatDate } from '@domain/format/dates';

import { TextCard } from './TextCard';

const STEPS: Record<ConsultationStatus, { title: string; subtitle: string }> = {
  requested: { title: 'Request accepted', subtitle: 'We pass it on to a partner ecologist.' },
  sent: { title: 'Sent to the ecologist', subtitle: 'They will reply by e-mail.' },
  scheduled: { title: 'Scheduled', subtitle: 'You have agreed on a time.' },
  closed: { title: 'Finished', subtitle: 'Then you can redeem another.' },
};

function StatusSteps({ status }: { status: ConsultationStatus }) {
  return (
    <Card padding="rows">
      {consultationStatusSchema.options.map(step => {
        const isReached = hasReachedStatus(status, step);
        return (
          <ListRow
            key={step}
            {...STEPS[step]}
            titleColor={isReached ? 'text' : 'textMuted'}
            leading={
              <IconTile
                icon={isReached ? Check : Clock}
                tone={isReached ? 'green' : 'neutral'}
                shape="circle"
              />
            }
            trailing={step === status ? <Tag label="Now" /> : null}
          />
        );
      })}
    </Card>
  );
}

export function OpenConsultation({ requestId }: { requestId: string }) {
  const reference = doc(useBackend().firestore, 'consultationRequests', requestId);
  const requestQuery = useLiveQuery({
    queryKey: ['consultationRequest', requestId],
    source: createDocumentSource(reference, consultationRequestSchema),
  });

  return (
    <ScreenLayout title="Consultation">
      <QueryBoundary query={requestQuery} skeleton={<SkeletonRows rowCount={4} />}>
        {request =>
          request && (
            <ScreenScroll>
              <SectionHeader title="Your request" caption={formatDate(request.createdAtMs)} />
              <StatusSteps status={request.status} />
              <TextCard title="Your message" text={request.message} />
              {request.fieldSummary !== null && (
                <TextCard title="Your field" text={request.fieldSummary} />
              )}
            </ScreenScroll>
          )
        }
      </QueryBoundary>
    </ScreenLayout>
  );
}
