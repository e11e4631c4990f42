import type { finance as turkish } from '../tr/finance';

export const finance: typeof turkish = {};
