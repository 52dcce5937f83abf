import { createPermissionService } from '../permission';

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };

/** What Android 13 reports for notifications both before the first prompt and after a refusal. */
const getAskableDenial = async () => ({ ...DENIED, canAskAgain: true });

test('a permission that the system can still ask for is undetermined', async () => {
  const permission = createPermissionService(getAskableDenial, getAskableDenial);

  expect(await permission.getPermission()).toBe('undetermined');
});

test('a permission that was just refused is denied', async () => {
  const permission = createPermissionService(getAskableDenial, getAskableDenial);

  await permission.requestPermission();

  expect(await permission.getPermission()).toBe('denied');
});

test('a permission that is granted is not requested again', async () => {
  const requestResponse = jest.fn();

  await createPermissionService(async () => GRANTED, requestResponse).requestPermission();

  expect(requestResponse).not.toHaveBeenCalled();
});
