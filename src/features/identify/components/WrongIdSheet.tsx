import { zodResolver } from '@hookform/resolvers/zod';
import SearchX from 'lucide-react-native/icons/search-x';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ActionButton, ErrorNotice, FormInput, Notice, Sheet } from '@/components/ui';
import { useCallable } from '@/hooks/useCallable';
import {
  identifyPhotoContract,
  nameHintSchema,
  type IdentificationRequest,
  type IdentificationResult,
} from '@domain/identification/contracts';
import { getDisplayName } from '@domain/species/speciesNames';

const formSchema = z.object({ nameHint: nameHintSchema });

function UnmatchedHintNotice({ result }: { result: IdentificationResult }) {
  const { outcome, nameHint, candidates } = result;
  if (outcome === 'no_match') {
    return (
      <Notice
        tone="amber"
        icon={SearchX}
        title="We couldn’t find that species"
        message={`“${nameHint}” isn’t in our species list. Try its scientific name.`}
      />
    );
  }
  const bestMatch = candidates[0]
    ? ` Our best match is ${getDisplayName(candidates[0].species)}.`
    : '';
  return (
    <Notice
      tone="amber"
      icon={SearchX}
      title="That name doesn’t match this photo"
      message={`We couldn’t see “${nameHint}” here.${bestMatch} Check the spelling or try another name.`}
    />
  );
}

interface WrongIdSheetProps {
  request: IdentificationRequest;
  identificationId: string;
  onCorrect: (result: IdentificationResult) => void;
  onClose: () => void;
}

/** Identifies the photo again with a typed name. It stays open unless that finds a species. */
export function WrongIdSheet({ request, identificationId, onCorrect, onClose }: WrongIdSheetProps) {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { nameHint: '' } });
  const { mutate, data: result, error, isPending } = useCallable(identifyPhotoContract);

  function handleResult(correctedResult: IdentificationResult) {
    if (correctedResult.outcome === 'identified') onCorrect(correctedResult);
  }

  const submitForm = form.handleSubmit(({ nameHint }) => {
    if (isPending) return;
    mutate({ ...request, correction: { identificationId, nameHint } }, { onSuccess: handleResult });
  });

  return (
    <Sheet title="What is it?" subtitle="Give us a name and we’ll look again." onClose={onClose}>
      {result && result.outcome !== 'identified' && <UnmatchedHintNotice result={result} />}
      <ErrorNotice error={error} />
      <FormInput
        control={form.control}
        name="nameHint"
        label="Common or scientific name"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => void submitForm()}
      />
      <ActionButton
        label="Identify again"
        isLoading={isPending}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
}
