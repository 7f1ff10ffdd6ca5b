export function ManagedClubsSection() {
  return null;
}
