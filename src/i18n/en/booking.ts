import type { booking as turkish } from '../tr/booking';

export const booking: typeof turkish = {};
