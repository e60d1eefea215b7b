/** `unavailable` means that the device has no passcode, so nothing can be verified. */
type AuthenticationResult = 'success' | 'rejected' | 'unavailable';

export interface Authenticator {
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides or shows the app's content in the system app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
