export function getRoofKey({ isIndoor }: { isIndoor: boolean }) {
  return isIndoor ? 'courts.indoor' : 'courts.outdoor';
}
