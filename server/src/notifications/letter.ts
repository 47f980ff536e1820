/** What a mail says about an inbox entry. */
export interface Letter {
  subject: string;
  paragraphs: string[];
  /** The screen that the mail links to. The app's first screen unless given. */
  path?: string;
}
