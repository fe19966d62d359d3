const MAX_NAME_LENGTH = 80;

/** Survey and trade wording, and the everyday words for it. Applied in order. */
const REWORDINGS: [RegExp, string][] = [
  [
    /, NS as to (fresh, smoked or cured|light, heavy, or half and half|fresh, frozen,? or canned)/g,
    '',
  ],
  [/,? NS as to [^,]*/g, ''],
  [/, NFSMI Recipe.*|, NFS \(.*/g, ''],
  [/,? (or )?\(?NFS\)?/g, ''],
  [/, [^,]*(unspecified|not specified|not further specified)[^,]*/g, ''],
  [/ ?\((includes?|may|formerly) [^)]*\)/gi, ''],
  [
    /^(Beverages|Alcoholic beverages?|Snacks|Spices|Crustaceans|Mollusks|Game meat|Leavening agents), /i,
    '',
  ],
  [/^Cereals ready-to-eat/, 'Cereal'],
  [/^(Babyfood|Baby Toddler( food)?),?/, 'Baby food,'],
  [/^Fast foods/i, 'Fast food'],
  [/^Candies/, 'Candy'],
  [/, (MARS SNACKFOOD US|KELLOGG(?=, KELLOGG))(?=,)/i, ''],
  [/^Fruit salad, (fresh or raw, )?excluding citrus fruits/, 'Fruit salad'],
  [/^Ice creams/, 'Ice cream'],
  [/Macaroni or noodles with cheese/, 'Macaroni and cheese'],
  [/^Egg omelet or scrambled egg/, 'Scrambled egg or omelet'],
  [/^Egg, whole, (?!raw)/, 'Egg, '],
  [
    /, (broilers? or fryers|all grades|all classes|composite of trimmed retail cuts|variety meats and by-products|mature seeds|imported|domestic|commercially prepared|year round average|all (commercial )?varieties|mixed species|regular pack|as ingredient)(?=,|$)/g,
    '',
  ],
  [/separable lean and fat/g, 'lean and fat'],
  [/separable lean only|lean only eaten/g, 'lean only'],
  [/separable fat/g, 'fat only'],
  [/lean and fat eaten/g, 'lean and fat'],
  [/, trimmed to [\d/]+" ?fat/g, ''],
  [/(skin \/ coating|skin|peel) not eaten/g, 'without $1'],
  [/(skin \/ coating|skin|peel) eaten/g, 'with $1'],
  [/skin \/ coating/g, 'skin or coating'],
  [/drained solids/g, 'drained'],
  [/solids and liquids?/g, 'with liquid'],
  [/cooked, (dry|moist) heat/g, 'cooked'],
  [
    /cooked, (?=boiled|roasted|braised|broiled|grilled|fried|baked|stewed|simmered|steamed|pan-)/g,
    '',
  ],
  [/boiled, drained/g, 'boiled'],
  [/, fluid\b/g, ''],
  [/tomatoes and\/or tomato-based sauce|tomato-based sauce/g, 'tomato sauce'],
  [/and\/or/g, 'or'],
  [/\bRTE\b/g, 'ready-to-eat'],
  [/\bRTF\b/g, 'ready-to-feed'],
  [/\bw\/ ?/g, 'with '],
  [/, (excluding honey roasted|includes skin|prepared with (calcium sulfate|nigari).*)/g, ''],
  [/^Chocolate candy, other/, 'Chocolate candy'],
  [/^Carbonated, /i, 'Soft drink, '],
  [/baked, broiled, or roasted/g, 'roasted or baked'],
  [/Turrnip/g, 'Turnip'],
];

const INITIALS = new Set('USDA KFC BBQ ARA DHA UHT BLT II III XXX'.split(' '));

const withoutShouting = (name: string) =>
  name.replace(/\b(Mc)?([A-Z])([A-Z]+(?:'[A-Z]+)?|'[A-Z]+)\b/g, (word, mc = '', first, rest) =>
    INITIALS.has(word) ? word : mc + first + rest.toLowerCase(),
  );

/** The name in everyday words, at any length. */
export function everydayName(tableName: string): string {
  const reworded = REWORDINGS.reduce((name, [from, to]) => name.replace(from, to), tableName);
  const name = withoutShouting(reworded)
    .replace(/ *,[ ,]+/g, ', ')
    .replace(/[ ,]+$/, '');
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Drops asides, then details from the middle: a name ends with how the food was prepared. */
export function fitted(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  const parts = name.replace(/ ?\([^)]*\)/g, '').split(', ');
  while (parts.join(', ').length > MAX_NAME_LENGTH && parts.length > 3) parts.splice(-2, 1);
  const shorter = parts.join(', ');
  if (shorter.length <= MAX_NAME_LENGTH) return shorter;
  return `${shorter.slice(0, MAX_NAME_LENGTH).replace(/,?( (and|or|with|in))? \S*$/, '')}…`;
}
