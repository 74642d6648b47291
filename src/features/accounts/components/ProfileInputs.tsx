import AtSign from 'lucide-react-native/icons/at-sign';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';

import { ActionButton, Card, ErrorNotice, FormInput } from '@/components/ui';

import type { useProfileForm } from '../hooks/useProfileForm';

interface ProfileInputsProps {
  form: ReturnType<typeof useProfileForm>;
  submitLabel: string;
  onSaved?: () => void;
}

export function ProfileInputs({ form, submitLabel, onSaved }: ProfileInputsProps) {
  const handleSubmit = () => form.submitForm(onSaved);

  return (
    <Card gap="lg">
      <FormInput
        control={form.control}
        name="displayName"
        label="Name"
        icon={UserRound}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormInput
        control={form.control}
        name="handle"
        label="Handle"
        hint="Friends find and invite you by this."
        icon={AtSign}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormInput
        control={form.control}
        name="region"
        label="Region"
        placeholder="County, state or country"
        hint="Shown with your stories. Your fields stay private."
        icon={MapPin}
        autoCapitalize="words"
        onSubmitEditing={handleSubmit}
      />
      <ErrorNotice error={form.error} />
      <ActionButton label={submitLabel} isLoading={form.isSaving} onPress={handleSubmit} />
    </Card>
  );
}
