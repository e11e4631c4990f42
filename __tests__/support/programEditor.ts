import { fireEvent, screen } from '@testing-library/react-native';

import { dietitian, getRequestBodies, renderScreen, server } from '.';
import { pressButton } from './controls';
import { createProgram } from './programs';

export const PROGRAM_URL = '/programs/program-1';
export const SAVED_AT = '2027-03-01T07:01:00+03:00';

export const getItemsField = (mealName) => screen.getByLabelText(`${mealName} items`);
export const typeItems = (mealName, text) => fireEvent.changeText(getItemsField(mealName), text);
export const getSaveBodies = () => getRequestBodies('put', PROGRAM_URL);

/** Answers each save of a program with the saved content, and then serves that content. */
export function acceptSaves() {
  server.onPut(/^\/programs\//).reply(({ url, data }) => {
    const program = createProgram({ ...JSON.parse(data), id: url.split('/').pop(), updatedAt: SAVED_AT });
    server.onGet(url).reply(200, program);
    return [200, program];
  });
}

export async function openEditor(overrides = {}) {
  server.onGet(PROGRAM_URL).reply(200, createProgram(overrides));
  const params = { recordId: 'record-1', programId: 'program-1' };
  const result = await renderScreen('ProgramEditor', { user: dietitian, params });
  await screen.findByText('Spring plan');
  return result;
}

export async function openNewProgram() {
  server.onGet('/records/record-1').reply(200, { id: 'record-1', client: createProgram().client });
  await renderScreen('ProgramEditor', { user: dietitian, params: { recordId: 'record-1' } });
  await screen.findByText('March program');
}

/** Saves the open draft, and returns the meals of each day in the request. */
export async function saveDraftMeals() {
  acceptSaves();
  await pressButton('Save draft');
  await screen.findByText('Draft saved');
  return JSON.parse(server.history.put.at(-1).data).days.map((day) => day.meals);
}
