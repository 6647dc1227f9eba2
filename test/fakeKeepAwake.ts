import type { KeepAwakeService } from '@/services/keepAwake';

interface FakeKeepAwake extends KeepAwakeService {
  isActive: () => boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let isLockHeld = false;
  return {
    setActive: (isActive) => {
      isLockHeld = isActive;
    },
    isActive: () => isLockHeld,
  };
}
