import type { OrderKind } from '@padel/core/domain/orders.ts';

/** Returns the catalog section that names an order of `kind` and its cancellation. */
export function getTextSection(kind: OrderKind): 'bookings' | 'lessons' | 'classes' {
  if (kind === 'lesson') return 'lessons';
  return kind === 'enrollment' ? 'classes' : 'bookings';
}
