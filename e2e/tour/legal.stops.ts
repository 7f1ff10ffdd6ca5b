export default function listStops() {
  return [
    { name: 'terms', path: '/terms' },
    { name: 'privacy-policy', path: '/privacy' },
  ];
}
