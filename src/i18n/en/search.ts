import type { search as turkish } from '../tr/search';

export const search: typeof turkish = {};
