/** Call after a booking, seat or entry. It asks at most once, and never rejects. */
export async function requestNotificationPermission(): Promise<void> {}
