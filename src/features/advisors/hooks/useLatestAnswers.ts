import { useChatMessages } from './useChatMessages';

/** The last answer in each thread, newest first. Reading the threads also persists them. */
export function useLatestAnswers(fieldId: string) {
  const queries = [
    useChatMessages(fieldId, 'ecologist_botanist').messagesQuery,
    useChatMessages(fieldId, 'conservation_biologist').messagesQuery,
    useChatMessages(fieldId, 'entomologist').messagesQuery,
    useChatMessages(fieldId, 'soil_water').messagesQuery,
  ];
  const answers = queries
    .flatMap(query => query.data?.[0] ?? [])
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
  return { answers, isLoading: queries.some(query => query.isLoading) };
}
