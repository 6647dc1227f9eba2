import { createServices, getStateAfterRestart, getStoredValues, openApp } from './appHarness';
import { runWithRejections } from './faultInjection';
import { ACTIONS } from './fixtureActions';

/** Opens the fixture. Every call of `runAction` generates the same ids, so runs are comparable. */
async function prepareRun(actionName) {
  let idCount = 0;
  const services = { ...createServices(), createId: () => `generated-${++idCount}` };
  const stores = await openApp(services);

  function runAction(targetStores = stores) {
    idCount = 0;
    return ACTIONS[actionName](targetStores, services);
  }
  return { services, stores, runAction };
}

/** Runs the action without faults and returns its outcome and the indices of its operations. */
async function runBaseline(actionName) {
  const { services, runAction } = await prepareRun(actionName);
  const { result, operationCount } = await runWithRejections(
    services.storage,
    runAction,
    () => false,
  );
  if (operationCount === 0 || result?.ok === false) {
    throw new Error(`Action "${actionName}" failed or made no storage call without faults`);
  }
  return {
    operationIndices: Array.from({ length: operationCount }, (_, index) => index),
    storedValues: getStoredValues(services),
    visibleState: await getStateAfterRestart(services),
  };
}

/** Calls `checkRun` with a new run for each storage operation that the action makes. */
export async function forEachOperation(actionName, checkRun) {
  const baseline = await runBaseline(actionName);
  for (const operationIndex of baseline.operationIndices) {
    try {
      await checkRun({ ...(await prepareRun(actionName)), operationIndex, baseline });
    } catch (error) {
      throw new Error(`At operationIndex ${operationIndex}: ${error.message}`, { cause: error });
    }
  }
}
