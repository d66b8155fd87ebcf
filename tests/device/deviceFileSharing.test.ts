import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { toDayNumber } from '~/domain/dates';
import { createDeviceFileSharing } from '~/services/device/deviceFileSharing';
import { createExportFile } from '~/services/export/exportFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareLedger(fileSharing, content) {
  await fileSharing.shareFile(createExportFile('ledger', toDayNumber('2027-03-10'), content));
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test("opens the share sheet with the file's name and type", async () => {
  await shareLedger(createDeviceFileSharing(), 'Date');

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/exports\/shoredays-ledger-2027-03-10\.csv$/),
    { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }
  );
});

test('writes UTF-8 and keeps the byte order mark', async () => {
  const file = await shareLedger(createDeviceFileSharing(), '\uFEFFÅ');

  expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0x85]);
});

test('a second export on the same day replaces the first', async () => {
  const fileSharing = createDeviceFileSharing();
  await shareLedger(fileSharing, 'first export');

  const file = await shareLedger(fileSharing, 'second');

  expect(await file.text()).toBe('second');
});

test('deleteTemporaryFiles removes the exported file', async () => {
  const fileSharing = createDeviceFileSharing();
  const file = await shareLedger(fileSharing, 'Date');

  await fileSharing.deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});
