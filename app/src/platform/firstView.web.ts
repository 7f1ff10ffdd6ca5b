import { PAGE_DATA_ID, type PageData } from '@padel/core/contract/route.ts';
import type * as Native from './firstView';

const PRESS_CHECK_INTERVAL_MS = 100;

const findView = () => document.getElementById('first-view');

export const readPageData: typeof Native.readPageData = () => {
  const json = document.getElementById(PAGE_DATA_ID)?.textContent;
  return json ? (JSON.parse(json) as PageData) : undefined;
};

function readViewOffsets() {
  return {
    top: findView()?.querySelector('.screen')?.scrollTop,
    left: findView()?.querySelector('.viewport')?.scrollLeft,
  };
}

/** Returns the topmost scroll container of `axis`, at a point that is inside a club's grid. */
function findScroller(axis: 'X' | 'Y'): Element | undefined {
  return document
    .elementsFromPoint(innerWidth / 2, innerHeight * 0.75)
    .find((element) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]));
}

/** Every screen is a `main`, and every skeleton a busy progress bar. A busy grid has only its first cells. */
function hasContent(root: Element): boolean {
  if (!root.querySelector('main') || root.querySelector('[role=progressbar][aria-busy]'))
    return false;
  const { top, left } = readViewOffsets();
  return !((top || left) && root.querySelector('[aria-busy=true]'));
}

function removeView(): void {
  const { top, left } = readViewOffsets();
  findView()?.remove();
  if (top) findScroller('Y')?.scrollBy({ top });
  if (left) findScroller('X')?.scrollBy({ left });
}

export const revealFirstScreen: typeof Native.revealFirstScreen = () =>
  new Promise((resolve) => {
    const root = document.getElementById('root') as HTMLElement;
    const observer = new MutationObserver(revealIfRendered);

    function revealIfRendered(): void {
      if (!hasContent(root)) return;
      // Removing a pressed link would lose its click.
      if (findView()?.querySelector('a:active'))
        return void setTimeout(revealIfRendered, PRESS_CHECK_INTERVAL_MS);
      observer.disconnect();
      root.removeAttribute('aria-hidden');
      removeView();
      resolve();
    }
    if (findView()) root.setAttribute('aria-hidden', 'true');
    observer.observe(root, { childList: true, subtree: true, attributeFilter: ['aria-busy'] });
    revealIfRendered();
  });
