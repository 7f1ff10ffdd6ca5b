export function PlayerSafetyActions(_props: { userId: string }) {
  return null;
}
