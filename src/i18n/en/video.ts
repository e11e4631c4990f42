import type { video as turkish } from '../tr/video';

export const video: typeof turkish = {};
