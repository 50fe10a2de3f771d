const REDUCED_MOTION_FRAME_INTERVAL_MS = 800;

const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

/** Returns `durationMs`, or 0 when the user prefers reduced motion. */
export function getAnimationDurationMs(durationMs: number): number {
  return reducedMotionQuery.matches ? 0 : durationMs;
}

/** Returns the elapsed part of an animation, from 0 to 1. */
export function getElapsedFraction({startMs, durationMs}: {startMs: number; durationMs: number}): number {
  return durationMs === 0 ? 1 : Math.min(1, (performance.now() - startMs) / durationMs);
}

/** Returns a function that schedules one call of `drawFrame`. Requests before that call are merged. */
export function createFrameScheduler(drawFrame: () => void): () => void {
  let isScheduled = false;
  let lastFrameMs = -Infinity;

  function runFrame() {
    isScheduled = false;
    lastFrameMs = performance.now();
    drawFrame();
  }

  return () => {
    if (isScheduled) return;
    isScheduled = true;
    if (reducedMotionQuery.matches)
      setTimeout(runFrame, Math.max(0, lastFrameMs + REDUCED_MOTION_FRAME_INTERVAL_MS - performance.now()));
    else requestAnimationFrame(runFrame);
  };
}
