import type { ScreenTable } from '../../navigation/screenDefinition';
import { createLazyComponent } from '../../ui/LoadBoundary';

export type LegalParams = { Terms: undefined; PrivacyPolicy: undefined };

export const legalScreens: ScreenTable<LegalParams> = {
  Terms: {
    path: 'terms',
    access: 'public',
    component: createLazyComponent(() => import('./TermsScreen')),
  },
  PrivacyPolicy: {
    path: 'privacy',
    access: 'public',
    component: createLazyComponent(() => import('./PrivacyPolicyScreen')),
  },
};
