import type { specialties as turkish } from '../tr/specialties';

export const specialties: typeof turkish = {
  weight_management: 'Weight management',
  weight_gain: 'Weight gain',
  diabetes: 'Diabetes',
  sports_nutrition: 'Sports nutrition',
  pregnancy: 'Pregnancy',
  pediatric: 'Child nutrition',
  pcos: 'PCOS',
  thyroid: 'Thyroid',
  digestive_health: 'Digestive health',
  heart_health: 'Heart health',
  kidney_health: 'Kidney health',
  oncology: 'Oncology',
  bariatric: 'Bariatric surgery',
  eating_disorders: 'Eating disorders',
  food_allergies: 'Food allergies',
  plant_based: 'Plant-based eating',
};
