import type { support as turkish } from '../tr/support';

export const support: typeof turkish = {};
