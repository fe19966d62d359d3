/** The rings on Today. */
export function NutritionTodayCard() {
  return null; // SLOT
}
