import type { dashboard as turkish } from '../tr/dashboard';

export const dashboard: typeof turkish = {};
