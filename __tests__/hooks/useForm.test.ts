import { act, renderHook } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useForm } from '../../src/hooks';

const onSubmit = jest.fn();
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

function renderForm(name: string) {
  const schema = z.object({ name: z.string().min(1) });
  return renderHook(() => useForm({ initialValues: { name }, schema, onSubmit })).result;
}

test('two presses in one frame submit once', async () => {
  const form = renderForm('Deniz');

  await act(() => Promise.all([form.current.submit(), form.current.submit()]));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test.each([
  ['a valid form closes the keyboard', 'Deniz', 1],
  ['an invalid form leaves the keyboard open', '', 0],
])('submitting %s', async (_description, name, expectedCallCount) => {
  const form = renderForm(name);

  await act(() => form.current.submit());

  expect(dismissKeyboard).toHaveBeenCalledTimes(expectedCallCount);
});
