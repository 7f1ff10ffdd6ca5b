import type * as Native from './printDocument';

const FRAME_ID = 'printed-document';

export const printDocument: typeof Native.printDocument = async (html) => {
  // The frame stays until the next call, because a phone's browser prints after `print` has returned.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};
