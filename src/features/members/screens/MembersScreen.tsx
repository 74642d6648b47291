import UserPlus from 'lucide-react-native/icons/user-plus';
import { Fragment } from 'react';

import { FieldGate } from '@/components/FieldGate';
import {
  ActionButton,
  Card,
  Divider,
  QueryBoundary,
  ScreenLayout,
  ScreenScroll,
  SectionHeader,
  SkeletonRows,
} from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { RootStackScreenProps } from '@/navigation/types';
import type { Field } from '@domain/fields/field';
import { formatCount } from '@domain/format/numbers';

import { LeaveFieldButton } from '../components/LeaveFieldButton';
import { MemberRow } from '../components/MemberRow';
import { RoleSummary } from '../components/RoleSummary';
import { useMembers } from '../hooks/useMembers';

function FieldMembers({ field }: { field: Field }) {
  const navigation = useAppNavigation();
  const membersQuery = useMembers(field.id);
  const isOwner = field.ownerId === useAccount().userId;

  return (
    <ScreenLayout title="Members" subtitle={field.name}>
      <QueryBoundary query={membersQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {members => (
          <ScreenScroll onRefresh={membersQuery.refetch}>
            <SectionHeader title={formatCount(field.memberIds.length, 'member')} />
            <Card padding="rows">
              {members.map((member, index) => (
                <Fragment key={member.userId}>
                  {index > 0 && <Divider />}
                  <MemberRow field={field} member={member} />
                </Fragment>
              ))}
            </Card>
            {isOwner && (
              <ActionButton
                label="Invite an editor"
                icon={UserPlus}
                onPress={() => navigation.navigate('InviteMember', { fieldId: field.id })}
              />
            )}
            <SectionHeader title="How sharing works" />
            <RoleSummary />
            {!isOwner && <LeaveFieldButton field={field} />}
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

export function MembersScreen({ route }: RootStackScreenProps<'Members'>) {
  return (
    <FieldGate fieldId={route.params.fieldId}>{field => <FieldMembers field={field} />}</FieldGate>
  );
}
