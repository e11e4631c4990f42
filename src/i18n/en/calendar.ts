import type { calendar as turkish } from '../tr/calendar';

export const calendar: typeof turkish = {};
