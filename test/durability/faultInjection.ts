/**
 * Routes each operation of `storage` through `intercept`, which receives its index and either
 * applies or rejects it. Each key of a removal is one operation, so removals are not atomic.
 * Returns a function that restores the original methods.
 */
function interceptOperations(storage, intercept) {
  const original = { ...storage };
  let operationCount = 0;

  async function throwFault() {
    throw new Error('Injected storage fault');
  }

  function runOperation(applyOperation, rejectOperation = throwFault) {
    return intercept({ index: operationCount++, applyOperation, rejectOperation });
  }

  /** Fails as on a full disk, which also changes the memory cache. */
  function rejectWrite(key, value) {
    original.setCapacity(0);
    return original.setItem(key, value).finally(() => original.setCapacity());
  }

  /** On iOS a rejected removal also changes the memory cache. */
  function rejectRemoval() {
    original.clearMemoryCache();
    return throwFault();
  }

  Object.assign(storage, {
    getAllKeys: () => runOperation(original.getAllKeys),
    getItems: (keys) => runOperation(() => original.getItems(keys)),
    setItem: (key, value) =>
      runOperation(
        () => original.setItem(key, value),
        () => rejectWrite(key, value),
      ),
    removeItems: async (keys) => {
      // As on iOS, a key that fails does not stop the removal of the remaining keys.
      const errors = [];
      for (const key of keys) {
        const removal = runOperation(() => original.removeItems([key]), rejectRemoval);
        await removal.catch((error) => errors.push(error));
      }
      if (errors.length > 0) throw errors[0];
    },
  });
  return () => Object.assign(storage, original);
}

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Runs `action`, rejecting each operation whose index satisfies `shouldReject`. */
export async function runWithRejections(storage, action, shouldReject) {
  let operationCount = 0;
  const restoreStorage = interceptOperations(storage, (operation) => {
    operationCount += 1;
    return shouldReject(operation.index) ? operation.rejectOperation() : operation.applyOperation();
  });
  const result = await action();
  restoreStorage();
  return { result, operationCount };
}

/** Runs `action` until the operation at `crashIndex`, which takes effect but never returns. */
export async function runUntilCrash(storage, action, crashIndex) {
  const crash = createDeferred();
  const restoreStorage = interceptOperations(storage, async ({ index, applyOperation }) => {
    const value = await applyOperation();
    if (index < crashIndex) return value;
    crash.resolve();
    return new Promise(() => {});
  });
  void action();
  await crash.promise;
  restoreStorage();
}

/** Starts `action` and suspends it before the operation at `pauseIndex`, until `resumeAction`. */
export async function runUntilPause(storage, action, pauseIndex) {
  const pause = createDeferred();
  const resume = createDeferred();
  interceptOperations(storage, async ({ index, applyOperation }) => {
    if (index === pauseIndex) {
      pause.resolve();
      await resume.promise;
    }
    return applyOperation();
  });
  const result = action();
  await pause.promise;
  return {
    resumeAction: () => {
      resume.resolve();
      return result;
    },
  };
}
