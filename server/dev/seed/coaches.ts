import type { Context } from '../../src/context.ts';
import type { DemoData } from './demoData.ts';

export async function seedCoaches(_context: Context, _demo: DemoData): Promise<void> {}
