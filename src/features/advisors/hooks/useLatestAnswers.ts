import { useChatMessages } from './useChatMessages';

/** The last answer in each thread, newest first. Reading the threads also saves them offline. */
export function useLatestAnswers(fieldId: string) {
  const queries = [
    useChatMessages(fieldId, 'ecologist_botanist').messagesQuery,
    useChatMessages(fieldId, 'conservation_biologist').messagesQuery,
    useChatMessages(fieldId, 'entomologist').messagesQuery,
    useChatMessages(fieldId, 'soil_water').messagesQuery,
  ];
  return queries
    .flatMap(query => query.data?.[0] ?? [])
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
}
