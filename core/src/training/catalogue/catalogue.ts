import type { Exercise, ExerciseMetric, MuscleGroup } from '../planRecords';
import { COMMON_COUNT, EXERCISE_TABLE } from './table.generated';

export interface CatalogueExercise extends Exercise {
  otherNames: string[];
  /** Such as "barbell", "dumbbell", "machine", "cable", "band" or "bodyweight". */
  equipment: string | null;
  isCommon: boolean;
}

type TableRow = [string, string, ExerciseMetric | 'assisted', MuscleGroup, string, string];

const ID_PREFIX = 'ex-';

function readLine(line: string, index: number): CatalogueExercise {
  const [slug, name, metric, muscleGroup, equipment, otherNames] = line.split('|') as TableRow;
  return {
    id: ID_PREFIX + slug,
    name,
    metric: metric === 'assisted' ? 'reps' : metric,
    createdBy: null,
    muscleGroup,
    isAssisted: metric === 'assisted',
    usesBarbell: equipment === 'barbell' && metric === 'weight_reps',
    archived: false,
    otherNames: otherNames ? otherNames.split(';') : [],
    equipment: equipment || null,
    isCommon: index < COMMON_COUNT,
  };
}

let everyExercise: CatalogueExercise[] | undefined;

/** Every built-in exercise, the common ones first. */
export const exerciseCatalogue = (): readonly CatalogueExercise[] =>
  (everyExercise ??= EXERCISE_TABLE.split('\n').map(readLine));

let byId: Map<string, CatalogueExercise> | undefined;

export function catalogueExercise(id: string): CatalogueExercise | undefined {
  if (!id.startsWith(ID_PREFIX)) return undefined;
  byId ??= new Map(exerciseCatalogue().map(exercise => [exercise.id, exercise]));
  return byId.get(id);
}
