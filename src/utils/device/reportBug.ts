/** For an error that was caught to keep the app going. React Native passes it to the system's log. */
export function reportBug(error: unknown): void {
  console.error(error);
}
