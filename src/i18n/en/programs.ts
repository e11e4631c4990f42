import type { programs as turkish } from '../tr/programs';

export const programs: typeof turkish = {};
