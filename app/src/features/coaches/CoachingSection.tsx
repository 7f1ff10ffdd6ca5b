export function CoachingSection() {
  return null;
}
