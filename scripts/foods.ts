import { searchFoods } from '@coachfit/core/foods';

const SHOWN_RESULTS = 10;

const query = process.argv.slice(2).join(' ');
const foods = searchFoods(query, [], SHOWN_RESULTS);

if (foods.length > 0) {
  // One write, so that `| head -1` does not break the pipe.
  const lines = foods.map(
    food => `${food.tableName}\t${food.kcal} kcal/100 g\tshown as: ${food.name}`,
  );
  console.log(lines.join('\n'));
} else {
  console.error(
    query.trim() ? `No food matches "${query}".` : 'Usage: npm run -s foods -- "apple"',
  );
  process.exitCode = 1;
}
