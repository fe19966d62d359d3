import { MAX_WORD_WEIGHT } from '../../core/src/foods/table/packing';
import { stemsOf } from '../../core/src/foods/words';
import type { SourceFood } from './source';

// What a word costs a food when the query did not ask for it.
const TITLE_WEIGHT = MAX_WORD_WEIGHT;
const DETAIL_WEIGHT = 7;
const CHOICE_WEIGHT = 4;
const ASIDE_WEIGHT = 2;
const PLAIN_WEIGHT = 1;

const stemSet = (words: string) => new Set(stemsOf(words));

/** First words that only file a food: what follows "Fish," or "Cheese," is its real name. */
const HEADINGS =
  /^(Fish|Cheese|Nuts|Seeds|Beef(?=, steak)|Coffee|Soft drink|Melons?|Squash(, (summer|winter))?|Lettuce|Herbs|Cereals?|Candy|Fast food|Restaurant|Potato(?=, (french|hash|home))|Cookie(?=, brownie)|Pork(?=, (bacon|ham))), (?!with)/;
const PLAIN_WORDS = stemSet(
  'plain regular fresh whole cooked tap brewed unflavored 100% hot leaf ready eat original table ripe',
);
const UNUSUAL_WORDS = stemSet(
  'dried dehydrated powder dry mix concentrate imitation meatless substitute unprepared uncooked condensed frozen canned industrial school pickled',
);

/** Words that do not make a different food, so foods that differ only in them fold together. */
const FOLDED_WORDS = stemSet(
  'choice select prime enriched unenriched fortified added vitamin d salt regular fresh plain ' +
    'boneless bone lip off drained',
);
const FOLDED_PHRASES =
  /,? (without (added )?(salt|vitamin.*)|no salt added)|(?<=raw), with (skin|peel)/g;

const COOKED_BEFORE_EATING =
  /beef|pork|lamb|poultry|fish|legumes|grains|egg|sausage|starchy|potato|peas|corn\b|beans/i;

/** The kind that people mean when they name none: "tea" is hot black tea. */
const IMPLIED_WORDS: [name: RegExp, words: Set<string>][] = (
  [
    [/^Tea, hot, leaf, black$/, 'hot leaf black'],
    [/^Kiwi fruit/, 'fruit'],
    [/^Oats, raw$/, 'raw'],
    [/^Wine, red$/, 'red'],
    [/^Peppers, sweet/, 'sweet'],
    [/^Lemonade, fruit juice drink/, 'fruit juice drink'],
    [/^Cereal, ready-to-eat$/, 'ready eat'],
    [/^Scrambled egg or omelet$/, 'scrambled'],
    [/sandwich on white$/, 'white'],
    [/^Green peas/, 'green'],
    [/^(Olive|Vegetable) oil$/, 'olive vegetable'],
    [/^(Dark )?chocolate candy$/i, 'candy'],
    [/^Potato chips$/, 'potato'],
    [
      /^Wheat flour, white, all-purpose, enriched, bleached/,
      'wheat white all purpose enriched bleached',
    ],
    [/^Mixed salad greens/, 'mixed greens'],
    [/^Nutritional powder mix, whey based$/, 'nutritional powder mix based'],
    [/^Egg roll, meatless$/, 'meatless'],
    [/^Chicken curry$/, 'chicken'],
    [/^Pizza.*, from restaurant or fast food$/, 'from restaurant fast food'],
    [/^Lasagna with meat$/, 'meat'],
  ] as const
).map(([name, words]) => [name, stemSet(words)]);

const CATEGORY_COSTS: [RegExp, number][] = [
  [/Baby|Formula/, 60],
  [/American Indian/, 40],
  [/Not included|on a sandwich/, 6],
  [/Fast Foods|Restaurant|Meals, Entrees/, 8],
  [/mixed dishes|dishes|sandwiches|combinations|mixtures/, 2],
];

/** The foods people log most. They break ties, above all while a word is half typed. */
const STAPLES = stemSet(
  'apple avocado bacon banana beans beef beer bread broccoli butter carrots cheese chicken chocolate ' +
    'coffee egg grapes ham juice lettuce milk oatmeal oats olive onions orange pasta peanut pizza pork potato ' +
    'rice salad salmon spinach steak strawberries sugar tea tomatoes tuna turkey water wine yogurt almonds ' +
    'blueberries cheddar shrimp',
);

export const isStaple = (stem: string): boolean => STAPLES.has(stem);

/** How unusual a food is, before its words are counted. */
export function baseCost({ name, source, category }: SourceFood): number {
  const isBranded = /\b[A-Z][A-Z']{2,}/.test(name.replace(/NFS/g, ''));
  return (
    (source === 'sr28' ? 10 : 2) +
    (isBranded ? 8 : 0) +
    (/\bNFS|\bNS as/.test(name) ? 0 : 2) +
    (/New Zealand|Australian|USDA Commodity|for use (on|with)|as ingredient/.test(name) ? 16 : 0) +
    (CATEGORY_COSTS.find(([pattern]) => pattern.test(category))?.[1] ?? 0)
  );
}

function weightOf(stem: string, isTitle: boolean, food: SourceFood): number {
  const isEatenCooked =
    COOKED_BEFORE_EATING.test(`${food.category} ${food.name.split(',')[0]}`) &&
    !/^(Tofu|Eggplant)/.test(food.name);
  if (stem === 'raw') return isEatenCooked ? DETAIL_WEIGHT + 3 : 0;
  if (stem === 'cooked') return isEatenCooked ? PLAIN_WEIGHT : 3;
  if (isTitle) return TITLE_WEIGHT;
  if (PLAIN_WORDS.has(stem)) return PLAIN_WEIGHT;
  if (UNUSUAL_WORDS.has(stem)) return 2 * DETAIL_WEIGHT;
  return /^no(fat|skin|salt|sauce|dressing)/.test(stem) ? 0 : DETAIL_WEIGHT;
}

/** Each word of a shown name, with what it costs when it was not asked for. */
export function wordWeights(name: string, food: SourceFood): Map<string, number> {
  const weights = new Map<string, number>();
  const add = (text: string, weigh: (stem: string) => number) => {
    for (const stem of stemsOf(text)) {
      if (!weights.has(stem)) weights.set(stem, weigh(stem));
    }
  };
  const heading = HEADINGS.exec(name)?.[0] ?? '';
  const parts = name
    .slice(heading.length)
    .replace(/\([^)]*\)/g, '')
    .split(', ');
  parts.forEach((part, at) => {
    const [main = '', ...extras] = part.split(/ (?=with |without |on |in |from )/);
    // Either side of "cake or cupcake" is enough, so the two share the weight of one.
    const choices = stemsOf(main.match(/\S+( (or|\/) \S+)+/)?.[0] ?? '');
    add(main, stem => {
      const weight = weightOf(stem, at === 0, food);
      if (!choices.includes(stem)) return weight;
      return stem === choices[0] ? Math.max(0, weight - CHOICE_WEIGHT) : CHOICE_WEIGHT;
    });
    add(extras.join(' '), stem => weightOf(stem, false, food) + (at === 0 ? 4 : 0));
  });
  add(heading, () => ASIDE_WEIGHT);
  add(name, () => ASIDE_WEIGHT);
  for (const stem of IMPLIED_WORDS.find(([pattern]) => pattern.test(name))?.[1] ?? []) {
    if (weights.has(stem)) weights.set(stem, 0);
  }
  return weights;
}

/** Equal for foods that a patient would take for the same one. */
export function familyKey(name: string): string {
  const stems = stemsOf(name.replace(FOLDED_PHRASES, '').replace(/^(Fish|Nuts|Seeds), /, ''));
  const kept = stems.filter((stem, at) => at === 0 || !FOLDED_WORDS.has(stem));
  return [...new Set(kept)].sort().join(' ');
}
