import { SUCCESS } from '../runSummary.ts';
import { advanceTime } from '../time.ts';

export const clockOperations = {
  moveClock: {
    weight: 3.5,
    // Most steps are shorter than a card hold, so that a payment can arrive on time.
    pickTarget: ({ random }) =>
      random.pickBoolean(0.12) ? random.pickInteger(30, 150) : random.pickInteger(1, 4),
    executeOperation: (simulation, minuteCount) => {
      advanceTime(simulation, minuteCount);
      return SUCCESS;
    },
  },
};
