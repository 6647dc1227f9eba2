export function createFakeClock(initialNow) {
  let now = initialNow;
  return {
    getNow: () => now,
    setNow: (timestamp) => {
      now = timestamp;
    },
    advanceBy: (durationMs) => {
      now += durationMs;
    },
  };
}
