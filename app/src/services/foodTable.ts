export type FoodTable = typeof import('@coachfit/core/foods');

/** The food table and its search, kept off the start-up path. A browser fetches it as a file. */
export const loadFoodTable = (): Promise<FoodTable> => import('@coachfit/core/foods');
