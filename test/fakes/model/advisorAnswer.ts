import type { FakePrompt } from './fakePrompt';

/** Returns the Markdown answer to an `advisor_answer` request. */
export function buildAdvisorAnswer({ userText }: FakePrompt): string {
  return `This is a sample answer to: ${userText}`;
}
