import { ANDROID_MAX_READ_BYTES, createFakeStorage } from '../fakeStorage';

it('reads a value of exactly 2 MiB', async () => {
  const storage = createFakeStorage({ large: 'a'.repeat(ANDROID_MAX_READ_BYTES) });

  const [value] = await storage.getItems(['large']);

  expect(value.length).toBe(ANDROID_MAX_READ_BYTES);
});

it('writes a value over 2 MiB of UTF-8 and rejects only the batches that contain it', async () => {
  const storage = createFakeStorage({ small: 'a' });

  await storage.setItem('large', 'é'.repeat(ANDROID_MAX_READ_BYTES / 2 + 1));

  await expect(storage.getItems(['small', 'large'])).rejects.toThrow('"large" exceeds');
  expect(await storage.getItems(['small'])).toEqual(['a']);
});

it('rejects a write that takes the total past the capacity', async () => {
  const storage = createFakeStorage({ a: '1234' });
  storage.setCapacity(10);
  await storage.setItem('b', '1234');

  await expect(storage.setItem('b', '12345')).rejects.toThrow('capacity of 10 bytes');
});

it('reads a rejected write from the memory cache until that is cleared', async () => {
  const storage = createFakeStorage({ key: 'saved' });
  storage.setCapacity(0);
  await expect(storage.setItem('key', 'rejected')).rejects.toThrow();

  expect(await storage.getItems(['key'])).toEqual(['rejected']);
  storage.clearMemoryCache();
  expect(await storage.getItems(['key'])).toEqual(['saved']);
});
