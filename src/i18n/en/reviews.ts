import type { reviews as turkish } from '../tr/reviews';

export const reviews: typeof turkish = {};
