import type { pdf as turkish } from '../tr/pdf';

export const pdf: typeof turkish = {};
