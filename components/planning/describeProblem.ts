import type { MoveProblem } from '~/domain/planning/moveCrewChange';
import type { RotaProblem } from '~/domain/planning/rota/planRota';
import { t } from '~/locales';
import { describeClash, describeEntry } from '~/locales/entryText';
import type { Formatter } from '~/services/locale/formatter';

/** Returns the user's message for whatever blocks a rota plan or a move. */
export function describeProblem(problem: RotaProblem | MoveProblem, format: Formatter): string {
  switch (problem.code) {
    case 'clash':
      return describeClash(problem.entry, format);
    case 'noteTooLong':
      return t('planning.problems.noteTooLong', { entry: describeEntry(problem.entry, format) });
    default:
      return t(`planning.problems.${problem.code}`);
  }
}
