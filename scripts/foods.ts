import { searchFoods } from '@coachfit/core/foods';

const SHOWN_RESULTS = 10;

const query = process.argv.slice(2).join(' ');
const foods = searchFoods(query, [], SHOWN_RESULTS);

for (const food of foods) {
  console.log([food.tableName, `${food.kcal} kcal/100 g`, `shown as: ${food.name}`].join('\t'));
}
if (foods.length === 0) {
  console.error(
    query.trim() ? `No food matches "${query}".` : 'Usage: npm run -s foods -- "apple"',
  );
  process.exitCode = 1;
}
