/** A chat request as the fake model's responders receive it. */
export interface FakePrompt {
  /** The system message. */
  instructions: string;
  /** The text of the last user turn. */
  userText: string;
  /** The image of the last user turn. */
  imageBytes: Buffer | null;
}
