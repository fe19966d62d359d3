import { foodFromCustom } from '..';

export const ownFood = (name, uses = 1, fields = {}) => ({
  food: foodFromCustom({
    id: `own-${name.replace(/\W/g, '')}`,
    name,
    basis: 'per_serving',
    servingGrams: null,
    kcal: 300,
    proteinG: 20,
    carbsG: null,
    fatG: 5,
    ...fields,
  }),
  uses,
});
