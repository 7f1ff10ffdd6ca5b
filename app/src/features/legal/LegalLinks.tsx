export function LegalLinks() {
  return null;
}
