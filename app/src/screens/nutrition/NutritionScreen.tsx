/** The Nutrition tab. */
export function NutritionScreen() {
  return null; // SLOT
}
