/** Records the page's audio elements and counts its wake locks. Call it before the page loads. */
export async function installDeviceProbes(page) {
  await page.addInitScript(() => {
    window.audioElements = new Set();
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function recordPlay() {
      window.audioElements.add(this);
      return play.call(this);
    };

    // Headless Chromium has no screen and refuses real wake locks.
    window.wakeLockCount = 0;
    if (!navigator.wakeLock) return;
    navigator.wakeLock.request = async () => {
      window.wakeLockCount += 1;
      const release = async () => {
        window.wakeLockCount -= 1;
      };
      return Object.assign(new EventTarget(), { release });
    };
  });
}

export function listPlayingAudio(page) {
  return page.evaluate(() =>
    [...window.audioElements]
      .filter((audio) => !audio.paused)
      .map(({ loop, volume, currentTime, duration, error }) => ({
        loop,
        volume,
        currentTime,
        duration,
        error,
      })),
  );
}

export async function getPlaybackPosition(page) {
  const [audio] = await listPlayingAudio(page);
  return audio?.currentTime ?? 0;
}

export function seekToLastSecond(page) {
  return page.evaluate(() => {
    const audio = [...window.audioElements].find((element) => !element.paused);
    audio.currentTime = audio.duration - 1;
  });
}

export function getWakeLockCount(page) {
  return page.evaluate(() => window.wakeLockCount);
}
