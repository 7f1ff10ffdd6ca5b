import { expect } from '@playwright/test';
import { chooseOption, clickButton, getDialog } from './actions.ts';

export const getGame = (page, courtNumber) =>
  page.getByRole('group', { name: `Court ${courtNumber}`, exact: true });

/** Opens a game's score sheet on its first team, and chooses `points` one after another. */
export async function choosePoints(page, game, ...points) {
  await game.getByRole('button').first().click();
  for (const value of points) await chooseOption(getDialog(page), String(value));
}

export async function enterScore(page, game, ...points) {
  await choosePoints(page, game, ...points);
  await clickButton(page, 'Save score');
}

/** Asserts the last column of the standings. */
export function expectPoints(page, expectedPoints) {
  const cells = page.getByRole('table').locator('[role="cell"]:last-child');
  return expect(cells).toHaveText(expectedPoints.map(String));
}
