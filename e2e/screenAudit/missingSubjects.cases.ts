import { randomUUID } from 'node:crypto';

/** Only a case whose name starts with `missing-` may show that its subject is missing. */
export default function listCases() {
  return [
    { name: 'missing-coach', path: `/coaches/${randomUUID()}`, role: 'player' },
    { name: 'missing-link-part', path: '/tournaments/0b0e5c52-3f0c', role: 'player' },
    { name: 'missing-path', path: '/tournam' },
  ];
}
