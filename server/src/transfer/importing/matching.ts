import { randomUUID } from 'node:crypto';
import {
  catalogueExercise,
  exerciseCatalogue,
  exerciseSchema,
  KEEP_AS_CUSTOM,
  setProblem,
  type Exercise,
  type ExerciseMatch,
  type ExerciseMetric,
  type ExerciseRules,
} from '@coachfit/core';
import { Refusal } from '../../errors';
import { NAME_LENGTH, namesAssistance, type FileExercise, type FileSet } from '../reading/sets';
import { eachInTurns } from '../turns';
import { findInCatalogue, readExerciseName } from './catalogueNames';

export interface Known {
  /** The patient's custom exercises, and their coach's. */
  own: Exercise[];
  /** From a name in the file to an exercise's id: chosen in this preview, and in earlier imports. */
  chosen: Map<string, string>;
  earlier: Map<string, string>;
}

export interface Matched extends ExerciseMatch {
  exercise: Exercise;
  fileSets: FileSet[];
}

const MAX_EXERCISES = 2000;
const MEASURED_IN: Record<ExerciseMetric, string> = {
  weight_reps: 'reps',
  reps: 'reps',
  duration: 'time',
  distance: 'distance',
};

const mostly = (sets: FileSet[], test: (set: FileSet) => unknown) =>
  sets.filter(test).length * 2 >= sets.length;

function rulesShownBy({ name, stated, sets }: FileExercise): ExerciseRules {
  if (stated) return { metric: stated.metric, isAssisted: stated.isAssisted };
  if (mostly(sets, set => set.reps)) {
    const isAssisted = namesAssistance(name);
    const isLoaded = !isAssisted && sets.some(set => set.loadKg);
    return { metric: isLoaded ? 'weight_reps' : 'reps', isAssisted };
  }
  return { metric: sets.some(set => set.distanceM) ? 'distance' : 'duration', isAssisted: false };
}

function isSureMatch(exercise: Exercise, { sets, stated }: FileExercise, shown: ExerciseRules) {
  if (exercise.isAssisted !== shown.isAssisted) return false;
  if (stated) return exercise.metric === stated.metric;
  // An exercise counted in reps alone would keep no best of the loads.
  const dropsLoads = exercise.metric === 'reps' && !exercise.isAssisted;
  if (dropsLoads && mostly(sets, set => set.loadKg)) return false;
  return mostly(sets, set => !setProblem(exercise, set));
}

function createMatcher(files: FileExercise[], { own, chosen, earlier }: Known) {
  const ownById = new Map(own.map(exercise => [exercise.id, exercise]));
  const byId = (id = '') => catalogueExercise(id) ?? ownById.get(id);
  // The movement that has taken each catalogue exercise. Two that the file tells apart stay apart.
  const claims = new Map<string, string>();
  for (const { name } of files) {
    const found = findInCatalogue(name);
    const { movement } = readExerciseName(name);
    if (found && readExerciseName(found.name).movement === movement) claims.set(found.id, movement);
  }

  function fromCatalogue({ name, stated }: FileExercise) {
    if (stated) return stated.isCustom ? undefined : exerciseCatalogue().find(e => e.name === name);
    const found = findInCatalogue(name);
    const claim = found && claims.get(found.id);
    return !claim || claim === readExerciseName(name).movement ? found : undefined;
  }

  return (file: FileExercise, shown: ExerciseRules): Exercise | undefined => {
    const choice = chosen.get(file.name);
    if (choice && choice !== KEEP_AS_CUSTOM) {
      const exercise = byId(choice);
      if (!exercise) throw new Refusal(400, `The exercise chosen for “${file.name}” is not known.`);
      if (file.sets.some(set => !setProblem(exercise, set))) return exercise;
      const needed = MEASURED_IN[exercise.metric];
      throw new Refusal(400, `${exercise.name} needs ${needed}, and “${file.name}” has none.`);
    }
    const name = file.name.toLowerCase();
    const mayBeOwn = choice || file.stated?.isCustom !== false;
    const namesakes = mayBeOwn ? own.filter(e => e.name.toLowerCase() === name) : [];
    const remembered = file.stated ? undefined : byId(earlier.get(name));
    if (!choice && remembered && file.sets.some(set => !setProblem(remembered, set))) {
      return remembered;
    }
    const candidates = [
      ...namesakes.filter(({ archived }) => !archived),
      choice ? undefined : fromCatalogue(file),
      ...namesakes.filter(({ archived }) => archived),
    ];
    const match = candidates.find(exercise => exercise && isSureMatch(exercise, file, shown));
    if (match) claims.set(match.id, readExerciseName(file.name).movement);
    return match;
  };
}

/** Sets that their exercise cannot hold, such as a timed set among counted ones, get their own. */
function splitOff(file: FileExercise, sets: FileSet[]): FileExercise {
  const { metric } = rulesShownBy({ name: file.name, stated: null, sets });
  const suffix = ` (${MEASURED_IN[metric]})`;
  const name = [...file.name].slice(0, NAME_LENGTH - suffix.length).join('') + suffix;
  return { name, stated: null, sets };
}

/** Gives every set an exercise: one that exists where that is sure, or else a new custom one. */
export async function matchExercises(exercises: FileExercise[], known: Known): Promise<Matched[]> {
  if (exercises.length > MAX_EXERCISES) {
    throw new Refusal(400, 'That file names over 2,000 exercises. Check the exercise column.');
  }
  const find = createMatcher(exercises, known);
  const matched: Matched[] = [];
  const waiting = [...exercises].sort((a, b) => b.sets.length - a.sets.length);

  await eachInTurns(waiting, file => {
    const { name } = file;
    const shown = rulesShownBy(file);
    const found = find(file, shown);
    const exercise = found ?? { ...exerciseSchema.parse({ name, ...shown }), id: randomUUID() };
    const fileSets = file.sets.filter(set => !setProblem(exercise, set));
    const others = file.sets.filter(set => setProblem(exercise, set));
    if (others.length > 0) waiting.push(splitOff(file, others));
    if (fileSets.length === 0) return;
    // An archived exercise comes back into use, which to the patient is a new one.
    const match = found && !found.archived ? { id: found.id, name: found.name } : null;
    matched.push({ name, sets: fileSets.length, match, exercise, fileSets });
  });
  return matched;
}
