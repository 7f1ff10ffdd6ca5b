import { playerScreenChunk } from '../../navigation/playerScreenChunk';
import type { ScreenTable } from '../../navigation/screenDefinition';

export type PlayerParams = {
  Player: { userId: string; sport?: string };
  RatingHistory: { userId: string; sport?: string };
  CityRanking: { cityId: string; sport?: string; origin?: string };
};

export const playerScreens: ScreenTable<PlayerParams> = {
  Player: {
    path: 'players/:userId',
    access: 'user',
    component: playerScreenChunk.getComponent('PlayerScreen'),
  },
  RatingHistory: {
    path: 'players/:userId/rating-history',
    access: 'user',
    component: playerScreenChunk.getComponent('RatingHistoryScreen'),
  },
  CityRanking: {
    path: 'cities/:cityId/ranking',
    access: 'user',
    component: playerScreenChunk.getComponent('CityRankingScreen'),
  },
};
