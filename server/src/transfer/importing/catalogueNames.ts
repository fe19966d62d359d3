import {
  catalogueExercise,
  exerciseCatalogue,
  exerciseWords,
  type CatalogueExercise,
} from '@coachfit/core';

const EQUIPMENT = ['barbell', 'dumbbell', 'kettlebell', 'machine', 'cable', 'band', 'bodyweight'];

const RESPELLINGS: [RegExp, string][] = [
  [/\b(pull|push|chin|sit|step)up\b/g, '$1 up'],
  [/\b(pull|push) down\b/g, '$1down'],
  [/\bskullcrusher\b/g, 'skull crusher'],
  [/\bdumbell\b/g, 'dumbbell'],
  [/\bsingle (arm|leg)\b/g, 'one $1'],
];

/** Other apps' names that share too few words with ours. */
const KNOWN_NAMES: Record<string, string[]> = {
  'ex-ab-crunch-machine': ['Crunch (Machine)'],
  'ex-ab-roller': ['Ab Wheel', 'Ab-Wheel Rollout'],
  'ex-bent-over-two-dumbbell-row': ['Bent Over Row (Dumbbell)'],
  'ex-cable-hammer-curls-rope-attachment': ['Hammer Curl (Cable)'],
  'ex-cable-rope-overhead-triceps-extension': ['Overhead Triceps Extension (Cable)'],
  'ex-incline-dumbbell-curl': ['Seated Incline Curl (Dumbbell)'],
  'ex-seated-barbell-military-press': ['Seated Overhead Press (Barbell)'],
  'ex-seated-calf-raise': ['Seated Calf Raise (Plate Loaded)'],
  'ex-t-bar-row-with-handle': ['T Bar Row'],
  'ex-triceps-pushdown-rope-attachment': ['Triceps Rope Pushdown', 'Rope Push Down'],
  'ex-cable-crossover': ['Cable Fly Crossovers'],
  'ex-cycling': ['Cycling (Outdoor)'],
  'ex-dip': ['Chest Dip', 'Parallel Bar Triceps Dip'],
  'ex-dumbbell-fly': ['Flat Dumbbell Fly'],
  'ex-dumbbell-shoulder-press': ['Seated Overhead Press (Dumbbell)', 'Seated Dumbbell Press'],
  'ex-goblet-squat': ['Goblet Squat (Dumbbell)'],
  'ex-hammer-curl': ['Dumbbell Hammer Curl'],
  'ex-lat-pulldown': ['Lat Pulldown - Wide Grip (Cable)'],
  'ex-machine-shoulder-press': ['Seated Shoulder Press (Machine)', 'Machine Overhead Press'],
  'ex-pec-deck': ['Butterfly (Pec Deck)', 'Seated Machine Fly'],
  'ex-running': ['Running (Outdoor)'],
  'ex-seated-cable-row': ['Seated Cable Row - V Grip (Cable)'],
  'ex-skull-crusher': ['Skullcrusher (Barbell)'],
  'ex-triceps-pushdown': ['Triceps Pushdown (Cable - Straight Bar)'],
};

/** Good for searching, but other apps use these for different equipment, so they match nothing. */
const DOUBTFUL_NAMES = [
  'Chest Fly',
  'Hamstring Curl',
  'Leg Curl',
  'Overhead Triceps Extension',
  'Rear Delt Fly',
  'Seated Row',
  'Shrug',
  'Treadmill',
];

/** A name's movement, whatever the order of its words, and the equipment that it mentions. */
export function readExerciseName(name: string) {
  const spelled = RESPELLINGS.reduce(
    (text, [pattern, spelling]) => text.replace(pattern, spelling),
    exerciseWords(name).join(' '),
  );
  const words = [...new Set(spelled.split(' '))].sort();
  const equipment = words.filter(word => EQUIPMENT.includes(word)).join(' ');
  const movement = words.filter(word => !EQUIPMENT.includes(word)).join(' ');
  return { movement, equipment, key: `${movement}|${equipment}` };
}

function indexCatalogue(): Map<string, CatalogueExercise | undefined> {
  const index = new Map<string, CatalogueExercise | undefined>();
  const add = (key: string, exercise?: CatalogueExercise) => {
    if (!index.has(key)) index.set(key, exercise);
  };
  for (const name of DOUBTFUL_NAMES) add(readExerciseName(name).key);
  for (const [id, names] of Object.entries(KNOWN_NAMES)) {
    for (const name of names) add(readExerciseName(name).key, catalogueExercise(id));
  }
  // The common exercises come first, so they take any name that two could claim.
  for (const exercise of exerciseCatalogue()) {
    for (const name of [exercise.name, ...exercise.otherNames]) {
      const { movement, equipment, key } = readExerciseName(name);
      add(key, exercise);
      if (!equipment && exercise.equipment) add(`${movement}|${exercise.equipment}`, exercise);
    }
  }
  return index;
}

let byKey: ReturnType<typeof indexCatalogue> | undefined;

/** The catalogue's exercise with the same movement and equipment. It never settles for a near one. */
export const findInCatalogue = (name: string): CatalogueExercise | undefined =>
  (byKey ??= indexCatalogue()).get(readExerciseName(name).key);
