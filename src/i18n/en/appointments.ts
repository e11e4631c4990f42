import type { appointments as turkish } from '../tr/appointments';

export const appointments: typeof turkish = {};
