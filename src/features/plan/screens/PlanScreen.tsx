import ListChecks from 'lucide-react-native/icons/list-checks';

import { FieldGate } from '@/components/FieldGate';
import { MessagePanel, QueryBoundary, ScreenLayout, SkeletonRows } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { usePlan } from '@/hooks/usePlan';
import type { RootStackScreenProps } from '@/navigation/types';
import type { Field } from '@domain/fields/field';
import type { Plan } from '@domain/plan/plan';

import { FirstPlanForm } from '../components/FirstPlanForm';
import { PlanContent } from '../components/PlanContent';

export function PlanScreen({ route }: RootStackScreenProps<'Plan'>) {
  return (
    <FieldGate fieldId={route.params.fieldId}>{field => <FieldPlan field={field} />}</FieldGate>
  );
}

function FieldPlan({ field }: { field: Field }) {
  const planQuery = usePlan(field.id);
  const isOwner = useAccount().userId === field.ownerId;

  function renderPlan(plan: Plan | null) {
    // The key closes the goal sheet and scrolls to the top when a new plan arrives.
    if (plan) {
      return (
        <PlanContent
          key={plan.createdAtMs}
          field={field}
          plan={plan}
          isOwner={isOwner}
          onRefresh={planQuery.refetch}
        />
      );
    }
    if (isOwner) return <FirstPlanForm field={field} />;
    return (
      <MessagePanel
        icon={ListChecks}
        title="No plan yet"
        message="Once the owner makes a plan for this field, you can read it here."
      />
    );
  }

  return (
    <ScreenLayout title="Plan" subtitle={field.name}>
      <QueryBoundary query={planQuery} skeleton={<SkeletonRows rowCount={6} />}>
        {renderPlan}
      </QueryBoundary>
    </ScreenLayout>
  );
}
