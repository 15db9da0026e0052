const MAX_SETTLE_FRAME_COUNT = 60;
const QUIET_FRAME_COUNT = 6;

/** Waits for the fonts, then until the DOM stops changing. An endless animation only delays it by a bounded time. */
export function waitForStableRender(page) {
  return page.evaluate(
    async ([maxFrameCount, requiredQuietCount]) => {
      await document.fonts.ready;
      let quietCount = 0;
      const observer = new MutationObserver(() => (quietCount = 0));
      observer.observe(document.body, { attributes: true, characterData: true, childList: true, subtree: true });
      for (let frame = 0; frame < maxFrameCount && quietCount < requiredQuietCount; frame += 1) {
        quietCount += 1;
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [MAX_SETTLE_FRAME_COUNT, QUIET_FRAME_COUNT],
  );
}
