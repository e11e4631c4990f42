import type { workingHours as turkish } from '../tr/workingHours';

export const workingHours: typeof turkish = {};
