import sortBy from 'lodash/sortBy';

import type { DayRange } from '~/domain/dates';
import { listUnloggedGaps } from '~/domain/ledger/countedDays';
import { filterLedgerRows, type LedgerFilter } from '~/domain/ledger/periods';
import type { Ledger, LedgerRow } from '~/domain/ledger/types';

type LineContent = { type: 'row'; row: LedgerRow } | { type: 'gap'; range: DayRange };

/** A row or an unlogged gap, with its position among the lines of its period. */
export type LedgerLine = LineContent & { key: string; isFirst: boolean; isLast: boolean };

export type LedgerListItem = LedgerLine | { type: 'heading'; key: string; period: DayRange };

/** Returns one period's rows, newest first. Gaps affect days off only, so vacation has none. */
export function listPeriodLines(
  ledger: Ledger,
  balance: LedgerFilter['balance'],
  period: DayRange
): LedgerLine[] {
  const gaps = balance === 'vacation' ? [] : listUnloggedGaps(ledger, period);
  const contents: LineContent[] = [
    ...gaps.map((range) => ({ type: 'gap' as const, range })),
    ...filterLedgerRows(ledger, { balance, period }).map((row) => ({ type: 'row' as const, row })),
  ];
  return sortBy(contents, (line) => (line.type === 'row' ? line.row.day : line.range.endDay))
    .reverse()
    .map((line, index) => ({
      ...line,
      key: `${period.endDay}:${index}`,
      isFirst: index === 0,
      isLast: index === contents.length - 1,
    }));
}

/** Returns the lines of each period that has any under a heading, newest first. */
export function listLinesWithHeadings(
  ledger: Ledger,
  balance: LedgerFilter['balance'],
  periods: readonly DayRange[]
): LedgerListItem[] {
  return [...periods].reverse().flatMap((period): LedgerListItem[] => {
    const lines = listPeriodLines(ledger, balance, period);
    return lines.length > 0 ? [{ type: 'heading', key: `${period.endDay}`, period }, ...lines] : [];
  });
}
