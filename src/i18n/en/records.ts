import type { records as turkish } from '../tr/records';

export const records: typeof turkish = {};
