export interface NutritionTables {}
