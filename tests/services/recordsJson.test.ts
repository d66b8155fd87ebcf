import { generateAccount } from '~/benchmarks/seededAccount';
import { parseAccountFile } from '~/dev/ledger/accountFile';
import { toDayNumber } from '~/domain/dates';
import { buildRecordsJson } from '~/services/export/recordsJson';

test('the ledger tool reads back every record and the date', () => {
  const today = toDayNumber('2027-03-10');
  const account = generateAccount(4, 1, today);

  expect(parseAccountFile(buildRecordsJson(account, today))).toEqual({ account, today });
});
