import Sprout from 'lucide-react-native/icons/sprout';

import { ActionButton, ScreenLayout, ScreenScroll } from '@/components/ui';

import { ProfileInputs } from '../components/ProfileInputs';
import { StepIntroduction } from '../components/StepIntroduction';
import { useProfileForm } from '../hooks/useProfileForm';
import { useSignOut } from '../hooks/useSignOut';

export function ProfileSetupScreen() {
  const form = useProfileForm({ displayName: '', handle: '', region: '' });
  const signOut = useSignOut();

  return (
    <ScreenLayout title="One last step" isRoot>
      <ScreenScroll>
        <StepIntroduction
          icon={Sprout}
          title="Introduce yourself"
          message="This is how the community sees you."
        />
        <ProfileInputs form={form} submitLabel="Get started" />
        <ActionButton label="Use another account" variant="text" size="compact" onPress={signOut} />
      </ScreenScroll>
    </ScreenLayout>
  );
}
