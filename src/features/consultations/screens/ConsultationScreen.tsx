import { useCurrentUser } from '@/hooks/useUser';

import { ConsultationForm } from '../components/ConsultationForm';
import { OpenConsultation } from '../components/OpenConsultation';

export function ConsultationScreen() {
  const { openRequestId } = useCurrentUser();
  return openRequestId === null ? (
    <ConsultationForm />
  ) : (
    <OpenConsultation requestId={openRequestId} />
  );
}
