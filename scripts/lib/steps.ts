export interface Step {
  name: string;
  run: () => Promise<unknown>;
}

async function attempt({ name, run }: Step): Promise<boolean> {
  console.log(`… ${name}`);
  const startedAt = Date.now();
  const elapsed = () => `${Math.round((Date.now() - startedAt) / 1000)} s`;
  try {
    await run();
    console.log(`✓ ${name} (${elapsed()})`);
    return true;
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    console.error(`✗ ${name} (${elapsed()})`);
    return false;
  }
}

/** Runs every step, a few at a time, whatever happens to the others. Returns those that failed. */
export async function runSteps(steps: Step[], atOnce = 1): Promise<Step[]> {
  const waiting = steps.values();
  const failed: Step[] = [];
  const work = async () => {
    for (const step of waiting) if (!(await attempt(step))) failed.push(step);
  };
  await Promise.all(Array.from({ length: atOnce }, work));
  return failed;
}

export async function requireSteps(steps: Step[], atOnce = 1): Promise<void> {
  const failed = await runSteps(steps, atOnce);
  if (failed.length > 0) throw new Error(`Failed: ${failed.map(step => step.name).join(', ')}`);
}
