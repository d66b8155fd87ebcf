import sumBy from 'lodash/sumBy';

import { type Amount, ONE_DAY } from '~/domain/amounts';
import type { Ledger } from '~/domain/ledger';
import { type Cause, listCauseCandidates } from '~/domain/payslip/causeCandidates';
import type { BalanceComparison } from '~/domain/payslip/comparison';

/** Both balances are rounded to 2 decimals, so a true cause can miss by less than this. */
const ROUNDING_TOLERANCE: Amount = ONE_DAY / 100;

export interface LikelyCauses {
  causes: Cause[];
  /** True when `causes` add up to the difference. Otherwise each is only a possible part of it. */
  isExact: boolean;
}

/**
 * Returns the one or two causes that add up to the difference. If there are none, returns those
 * that move the balance towards the payslip.
 */
export function findLikelyCauses(ledger: Ledger, comparison: BalanceComparison): LikelyCauses {
  const candidates = listCauseCandidates(ledger, comparison);
  const exactCauses = listCombinations(candidates).find(
    (causes) => Math.abs(sumBy(causes, 'amount') - comparison.difference) < ROUNDING_TOLERANCE
  );
  if (exactCauses) return { causes: exactCauses, isExact: true };

  const causes = candidates.filter(
    (cause) => Math.sign(cause.amount) === Math.sign(comparison.difference)
  );
  return { causes, isExact: false };
}

/** Returns each candidate alone, then each pair that does not count the same days twice. */
function listCombinations(candidates: Cause[]): Cause[][] {
  const pairs = candidates.flatMap((first, index) =>
    candidates
      .slice(index + 1)
      .filter((second) => first.days === null || first.days !== second.days)
      .map((second) => [first, second])
  );
  return [...candidates.map((cause) => [cause]), ...pairs];
}
