import { createModel } from './privacyModel/model';
import { OBSERVATIONS } from './privacyModel/observations';
import { OPERATIONS, WEIGHTED_OPERATIONS } from './privacyModel/operations';
import { createRandom } from './privacyModel/random';
import { backend, createMember, readMediaDocument } from '@/__tests__/support/testBackend';
import { runTask } from '@/functions/src/tasks/runTask';

const SEEDS = process.env.PRIVACY_SEEDS?.split(',').map(Number) ?? [1, 2];
const MEMBER_COUNT = 4;
const STEP_COUNT = 24;

// One seed makes thousands of API calls.
jest.setTimeout(300_000);

async function runAllTasks(model) {
  await backend.runDueTasks();
  for (const media of model.media.filter(({ fileKey }) => !fileKey)) {
    const { output, journalDate } = await readMediaDocument(media.id);
    Object.assign(media, { fileKey: output.renditions.display.key, journalDate });
  }
}

/** Queues deliver in any order, so one pending task runs ahead of the others. */
async function runRandomTask(random) {
  const entry = random.pickItem(backend.pendingTasks.filter(({ dueAtMs }) => dueAtMs === 0));
  if (!entry) return;
  backend.pendingTasks = backend.pendingTasks.filter((other) => other !== entry);
  await runTask(backend.services, entry.task);
}

async function listViolations(model, isSettled) {
  const checks = model.members.flatMap((viewer) =>
    Object.entries(OBSERVATIONS).map(async ([name, { read, listExpected, isUpperBound }]) => {
      const shown = await read(model, viewer);
      const expected = listExpected(model, viewer, isSettled);
      const leaked = shown.filter((fact) => !expected.includes(fact));
      const missing = isSettled && !isUpperBound ? expected.filter((fact) => !shown.includes(fact)) : [];
      return leaked.length + missing.length > 0 ? [{ name, viewer: viewer.handle, leaked, missing }] : [];
    }),
  );
  return (await Promise.all(checks)).flat();
}

async function applyOperation(context, { run }) {
  const operationArguments = await run(context);
  if (operationArguments) context.history.push(`${run.name} ${JSON.stringify(operationArguments)}`);
  return operationArguments !== null;
}

/** Favours the operations that have not run yet, so that a short sequence covers nearly all of them. */
async function applyRandomOperation(context, unusedOperations) {
  const { pickItem, getBoolean } = context.random;
  const operation = (getBoolean(85) && pickItem([...unusedOperations])) || pickItem(WEIGHTED_OPERATIONS);
  if (await applyOperation(context, operation)) unusedOperations.delete(operation);
  else await applyRandomOperation(context, unusedOperations);
}

async function setUpContext(seed) {
  const members = [];
  for (let index = 0; index < MEMBER_COUNT; index += 1)
    members.push(await createMember({ handle: `seed${seed}_${index}` }));
  const context = { model: createModel(members), random: createRandom(seed), history: [] };
  for (const countName of ['setupCount', 'readySetupCount']) {
    for (const operation of OPERATIONS) {
      for (let count = 0; count < (operation[countName] ?? 0); count += 1)
        await applyOperation(context, operation);
    }
    await runAllTasks(context.model);
  }
  return context;
}

test.each(SEEDS)(
  'seed %i: nothing leaks at any step, and nothing is missing once tasks finish',
  async (seed) => {
    const context = await setUpContext(seed);
    const { model, random, history } = context;
    const unusedOperations = new Set(OPERATIONS);
    async function expectNoViolations(isSettled) {
      const violations = await listViolations(model, isSettled);
      expect(violations.length > 0 ? { violations, history } : null).toBeNull();
    }

    for (let step = 1; step <= STEP_COUNT; step += 1) {
      await applyRandomOperation(context, unusedOperations);
      if (random.getBoolean(20)) await runRandomTask(random);
      await expectNoViolations(false);

      if (step % 4 === 0) {
        await runAllTasks(model);
        history.push('runAllTasks');
        await expectNoViolations(true);
      }
    }
  },
);
