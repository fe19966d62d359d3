import type { ExerciseMetric, MuscleGroup } from '@coachfit/core';

/** A row of the Free Exercise DB, which does not say how an exercise is measured. */
export interface SourceRow {
  name: string;
  category: string;
  equipment: string;
  primary_muscles: string;
}

const COVERS_GROUND =
  /^(Trail Running|Jogging|Recumbent Bike|Skating|Prowler Sprint|Sled (Push|Drag|Overhead Backward)|Backward Drag|Bear Crawl|Forward Drag|Yoke Walk|Rickshaw Carry)/;
const TIMED =
  /^(Isometric (Neck|Chest)|Balance Board|Battling Ropes|Plate Pinch|Crucifix|Conan's Wheel|Downward Facing Balance|Standing Olympic Plate Hand Squeeze|Spider Crawl|Fast Skipping|Carioca|Bench Sprint|Single-Cone Sprint)|Drill$/;
const COUNTED_STRETCH =
  /Circles|Raises?$|Squats|Lunge$|Hops|Tilt|Groiners|Inchworm|Scissor Kick|Superman|Toe Touchers|Windmills|^Dynamic|Lower Back Curl|Torso Rotation/;
const LOADED = /^Weighted|Plate|Sled |Harness|Svend|Trap Bar|Donkey|Otis|Chain|Wrist Roller/;
const UNLOADED = /Rollout|Bodyweight|Push-?ups?\b|Glute Ham Raise/i;
const LOADING_EQUIPMENT = /^(barbell|dumbbell|cable|machine|kettlebells|e-z curl bar)$/;

export function metricOf({ name, category, equipment }: SourceRow): ExerciseMetric {
  if (COVERS_GROUND.test(name)) return 'distance';
  if (TIMED.test(name) || category === 'cardio') return 'duration';
  if (category === 'stretching') return COUNTED_STRETCH.test(name) ? 'reps' : 'duration';
  if (UNLOADED.test(name)) return 'reps';
  const isLoaded =
    category === 'strongman' || LOADING_EQUIPMENT.test(equipment) || LOADED.test(name);
  return isLoaded ? 'weight_reps' : 'reps';
}

const MUSCLES: [MuscleGroup, RegExp][] = [
  ['chest', /^chest/],
  ['back', /^(lats|middle back|lower back|traps)/],
  ['legs', /^(quadriceps|hamstrings|calves|glutes|adductors|abductors)/],
  ['shoulders', /^(shoulders|neck)/],
  ['arms', /^(biceps|triceps|forearms)/],
  ['core', /^abdominals/],
];

export function muscleGroupOf(row: SourceRow): MuscleGroup {
  if (row.category === 'stretching') return 'mobility';
  if (['cardio', 'plyometrics', 'strongman'].includes(row.category)) return 'conditioning';
  const match = MUSCLES.find(([, muscles]) => muscles.test(row.primary_muscles));
  if (!match) throw new Error(`${row.name} works an unknown muscle: ${row.primary_muscles}`);
  return match[0];
}

const EQUIPMENT_NAMES: Record<string, string> = {
  'body only': 'bodyweight',
  'e-z curl bar': 'ez bar',
  bands: 'band',
  kettlebells: 'kettlebell',
  other: '',
};

export function equipmentOf({ name, equipment }: SourceRow): string {
  // The source files these under "barbell", but their plates do not load like a barbell's.
  if (/EZ.Bar/.test(name)) return 'ez bar';
  if (/Smith/.test(name)) return 'machine';
  if (/Landmine|Jammer|Long Bar|T-Bar Row with/.test(name)) return 'landmine';
  if (/^Car Drivers/.test(name)) return '';
  return EQUIPMENT_NAMES[equipment] ?? equipment;
}
