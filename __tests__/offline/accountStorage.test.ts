import { createAccountStorage } from '../../src/offline/accountStorage';
import { createFakeDevice } from '../support/fakeDevice';

function createStorage(userId = 'first', device = createFakeDevice()) {
  return createAccountStorage(device.keyValueStorage, userId);
}

test("erase leaves another account's keys", async () => {
  const device = createFakeDevice();
  await createStorage('first', device).setItem('draft', 'text');
  await createStorage('second', device).setItem('draft', 'text');

  await createStorage('first', device).erase();

  expect([...device.storedItems.keys()]).toEqual(['kivam.account.second.draft']);
});

test.each([
  ['queryCache', null],
  ['draft', 'text'],
])('after eraseQueryCache, a write of %s reads back as %s', async (key, expectedValue) => {
  const storage = createStorage();
  await storage.eraseQueryCache();

  await storage.setItem(key, 'text');

  expect(await storage.getItem(key)).toBe(expectedValue);
});
