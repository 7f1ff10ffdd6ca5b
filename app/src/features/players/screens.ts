import type { ScreenTable } from '../../navigation/screenDefinition';
import { createLazyComponent } from '../../ui/LoadBoundary';

export type PlayerParams = {
  Player: { userId: string; sport?: string };
  RatingHistory: { userId: string; sport?: string };
  CityRanking: { cityId: string; sport?: string; origin?: string };
};

export const playerScreens: ScreenTable<PlayerParams> = {
  Player: {
    path: 'players/:userId',
    access: 'user',
    component: createLazyComponent(() => import('./PlayerScreen')),
  },
  RatingHistory: {
    path: 'players/:userId/rating-history',
    access: 'user',
    component: createLazyComponent(() => import('./RatingHistoryScreen')),
  },
  CityRanking: {
    path: 'cities/:cityId/ranking',
    access: 'user',
    component: createLazyComponent(() => import('./CityRankingScreen')),
  },
};
