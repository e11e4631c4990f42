import type { dietitian as turkish } from '../tr/dietitian';

export const dietitian: typeof turkish = {};
