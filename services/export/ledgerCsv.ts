import { unparse } from 'papaparse';

import { toDecimalString, type Amount } from '~/domain/amounts';
import { getDayCount, toIsoDate } from '~/domain/dates';
import type { LedgerRow } from '~/domain/ledger';
import { t } from '~/locales';
import { getRowReason } from '~/locales/ledgerText';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

const COLUMNS = [
  'date',
  'balance',
  'reason',
  'change',
  'runningBalance',
  'firstDay',
  'dayCount',
  'amountPerDay',
  'planned',
  'note',
] as const;

type CsvRow = Record<(typeof COLUMNS)[number], string>;

/**
 * Matches up to a formula character that could begin a cell: at the start of the text, or after a
 * separator, where a spreadsheet that expects another delimiter would split the text.
 */
const BEFORE_FORMULA = /(^\s*|[,;\t\r\n]"*)(?=[=+\-@＝＋－＠])/g;

/** Writes `rows` in the given order, with unrounded amounts. */
export function buildLedgerCsv(rows: readonly LedgerRow[], localeDecimalSeparator: string): string {
  const usesDecimalComma = localeDecimalSeparator === ',';
  const header = COLUMNS.map((column) => t(`export.columns.${column}`));
  const labels = {
    daysOff: t('common.daysOff'),
    vacation: t('common.vacation'),
    planned: t('export.plannedValue'),
  };

  function formatAmount(amount: Amount): string {
    return toDecimalString(amount).replace('.', usesDecimalComma ? ',' : '.');
  }

  function toCells(row: LedgerRow): string[] {
    const csvRow: CsvRow = {
      date: toIsoDate(row.day),
      balance: labels[row.balance],
      reason: escapeFormulas(getRowReason(row)),
      change: formatAmount(row.amount),
      runningBalance: formatAmount(row.runningBalance),
      firstDay: row.run ? toIsoDate(row.run.startDay) : '',
      dayCount: row.run ? String(getDayCount(row.run)) : '',
      amountPerDay: row.run ? formatAmount(row.run.amountPerDay) : '',
      planned: row.isPlanned ? labels.planned : '',
      // An adjustment's text is already its reason.
      note: row.sourceType === 'adjustment' ? '' : escapeFormulas(row.note),
    };
    return COLUMNS.map((column) => csvRow[column]);
  }

  const delimiter = usesDecimalComma ? ';' : ',';
  return `${BYTE_ORDER_MARK}${unparse([header, ...rows.map(toCells)], { delimiter })}\r\n`;
}

/** papaparse's `escapeFormulae` is not used because it also turns `-5` into text. */
function escapeFormulas(text: string): string {
  return text.replace(BEFORE_FORMULA, "$1'");
}
