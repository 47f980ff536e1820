export interface SignInLinks {
  /** Gives the token of the link that opened the app, and of any opened later. */
  watchSignInLinks: (listener: (token: string) => void) => void;
  /** Null in the phone app itself. */
  passToPhoneApp: ((token: string) => void) | null;
}
