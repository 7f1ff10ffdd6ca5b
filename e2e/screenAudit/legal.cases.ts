export default function listCases() {
  return [
    { name: 'terms', path: '/terms' },
    { name: 'privacy-policy', path: '/privacy' },
  ];
}
