import type { Feature } from '../../feature.ts';
import { registerAppLinkFiles } from './appLinks.ts';

export const linkPreviewsFeature: Feature = { registerPlugin: registerAppLinkFiles };
