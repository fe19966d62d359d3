// Usage: npx tsx scripts/build-exercise-catalogue.ts EXERCISES.csv
// Puts exercises/everyday.csv, in its order, ahead of the rest of the Free Exercise DB.
import { readFileSync, writeFileSync } from 'node:fs';
import Papa from 'papaparse';
import { equipmentOf, metricOf, muscleGroupOf, type SourceRow } from './exercises/classify';

type EverydayRow = Record<
  'id' | 'name' | 'metric' | 'group' | 'equipment' | 'replaces' | 'other names',
  string
>;

const OUTPUT = new URL('../core/src/training/catalogue/table.generated.ts', import.meta.url);

const readCsv = <Row>(path: string | URL): Row[] =>
  Papa.parse<Row>(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: true }).data;

const slugOf = (name: string) => name.toLowerCase().replace(/'/g, '').match(/\w+/g)?.join('-');

const sourcePath = process.argv[2];
if (!sourcePath) throw new Error('Give the path of the Free Exercise DB as CSV.');

const source = new Map(readCsv<SourceRow>(sourcePath).map(row => [row.name, row]));
const everyday = readCsv<EverydayRow>(new URL('exercises/everyday.csv', import.meta.url));

const everydayLines = everyday.map(row => {
  if (row.replaces && !source.delete(row.replaces)) throw new Error(`No "${row.replaces}".`);
  const otherNames = new Set([...row['other names'].split(';'), row.replaces]);
  const names = [...otherNames].filter(name => name && name !== row.name).join(';');
  return [row.id, row.name, row.metric, row.group, row.equipment, names].join('|');
});
const otherLines = [...source.values()].map(row =>
  [slugOf(row.name), row.name, metricOf(row), muscleGroupOf(row), equipmentOf(row), ''].join('|'),
);

writeFileSync(
  OUTPUT,
  `// Written by scripts/build-exercise-catalogue.ts. Do not edit.
// Built on the Free Exercise DB (github.com/yuhonas/free-exercise-db, Unlicense), which credits
// Ollie Jennings' wrkout/exercises.json. Metrics and everyday names are model-labelled.

/** The table opens with this many everyday exercises, the most usual first. */
export const COMMON_COUNT = ${everydayLines.length};

/** One exercise a line: id|name|metric|muscle group|equipment|other names. */
export const EXERCISE_TABLE: string = \`${[...everydayLines, ...otherLines].join('\n')}\`;
`,
);
console.log(`Wrote ${everydayLines.length + otherLines.length} exercises.`);
