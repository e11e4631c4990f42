import type { specialties as turkish } from '../tr/specialties';

export const specialties: typeof turkish = {};
