export const dietitian = {};
