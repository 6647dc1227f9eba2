import assert from 'node:assert/strict';
import * as fc from 'fast-check';
import {
  createServices,
  getStateAfterRestart,
  getVisibleState,
  listOrphanedEntryKeys,
  openApp,
} from './appHarness';
import { completeDueChallenges, copyModel, createModel } from './model';
import { stepArbitrary } from './modelArbitraries';
import {
  assertAttemptsAreValid,
  assertCountsAreInRange,
  assertEndedAttemptsAreUnchanged,
  assertMatchesModel,
} from './modelInvariants';
import { STEPS } from './modelSteps';

// To explore further: MODEL_SEED=7 MODEL_RUN_COUNT=3000 npx jest test/durability/model
const SEED = Number(process.env.MODEL_SEED ?? 20270108);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 200);
const MAX_STEP_COUNT = 100;

async function assertRestartShowsSameState({ model, services, stores }) {
  const restartedState = await getStateAfterRestart(services);
  // Start-up records the completions that the running app has not checked for yet.
  const restartedModel = copyModel(model);
  completeDueChallenges(restartedModel);

  assertMatchesModel(restartedState, restartedModel);
  if (JSON.stringify(restartedModel) === JSON.stringify(model)) {
    assert.deepEqual(restartedState, getVisibleState(stores));
  }
}

async function runSteps(steps) {
  const services = createServices({});
  const model = createModel(services.clock.getNow());
  const context = { model, services, stores: await openApp(services) };
  const endedAttempts = new Map();

  for (const [name, parameters] of steps) {
    await STEPS[name](context, parameters);

    const state = getVisibleState(context.stores);
    for (const challenge of state.challenges) {
      assertAttemptsAreValid(challenge);
      assertCountsAreInRange(challenge, model.now);
      assertEndedAttemptsAreUnchanged(challenge, endedAttempts);
    }
    assert.deepEqual(listOrphanedEntryKeys(services), []);
    assertMatchesModel(state, model);
    await assertRestartShowsSameState(context);
  }
}

it('agrees with the model and holds every invariant after each step', () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });
  return fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), {
    seed: SEED,
    numRuns: RUN_COUNT,
    includeErrorInReport: true,
  });
});
