export const specialties = {};
