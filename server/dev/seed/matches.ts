import type { Context } from '../../src/context.ts';
import type { DemoData } from './demoData.ts';

export async function seedMatches(_context: Context, _demo: DemoData): Promise<void> {}
