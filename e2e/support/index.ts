export { expect } from '@playwright/test';
export { TEST_CODE, type Api, type Session } from './api';
export { test } from './fixtures';
export { pickDateTime } from './preview';
export { createConfirmedAppointment, createPendingAppointment, createPublishedDietitian } from './factories';
