import * as fc from 'fast-check';

import { buildEntry, entryShape, rotaPattern, scenario } from './arbitraries';

import { getDayCount } from '~/domain/dates';
import { countCharacters } from '~/domain/input';
import {
  buildLedger,
  findOverlaps,
  listGaps,
  listRangeEntries,
  listUnloggedGaps,
} from '~/domain/ledger';
import { MAX_DAY, MIN_DAY } from '~/domain/limits';
import { fillUnloggedDays } from '~/domain/planning/homeLeave';
import { makeRoom } from '~/domain/planning/makeRoom';
import { moveCrewChange } from '~/domain/planning/moveCrewChange';
import { planRota } from '~/domain/planning/rota/planRota';
import { applyChanges, invertChanges } from '~/domain/recordChanges';
import { createTestId } from '~/tests/support/builders';

const RUN_OPTIONS = { seed: 20270310, numRuns: 300 };
const dayOffset = fc.integer({ min: 0, max: 119 });

// Each arbitrary yields a function from a scenario to the operation's result.
const rotaOperation = fc
  .tuple(rotaPattern, dayOffset, fc.constantFrom(3, 12, 36), fc.constantFrom('keep', 'replace'))
  .map(([pattern, offset, monthCount, existingEntries]) => ({ account, firstDay }) => {
    const plan = { pattern, firstDay: firstDay + offset, monthCount, existingEntries };
    return planRota(account, plan, createTestId);
  });

const moveOperation = fc
  .tuple(
    fc.nat(),
    fc.constantFrom('start', 'end'),
    fc.oneof(fc.integer({ min: -4, max: 4 }), fc.integer({ min: -30, max: 30 })),
    fc.constantFrom('absorb', 'shift')
  )
  .map(([index, edge, offsetDays, mode]) => ({ account }) => {
    fc.pre(account.trips.length > 0);
    const trip = account.trips[index % account.trips.length];
    return moveCrewChange(account, { trip, edge, offsetDays, mode }, createTestId);
  });

const roomOperation = fc.tuple(entryShape, dayOffset).map(
  ([shape, offset]) =>
    ({ account, firstDay }) =>
      makeRoom(account, buildEntry(shape, firstDay + offset), createTestId)
);

const fillOperation = fc.constant(({ account, today }) => {
  const gaps = listUnloggedGaps(buildLedger(account, today));
  return { status: 'ready', changes: fillUnloggedDays(account, gaps, createTestId) };
});

/** Runs `assertion` on every generated case in which `operation` is not blocked. */
function assertProperty(operation, assertion) {
  const property = fc.property(scenario, operation, (input, runOperation) => {
    const { status, changes } = runOperation(input);
    fc.pre(status === 'ready');
    const { account: before, today } = input;
    assertion({ before, after: applyChanges(before, changes), changes, today });
  });
  fc.assert(property, RUN_OPTIONS);
}

function isValidEntry(entry) {
  const { travelOutDays = 0, travelBackDays = 0, note } = entry.record;
  return (
    entry.startDay >= MIN_DAY &&
    entry.endDay <= MAX_DAY &&
    getDayCount(entry) >= Math.max(1, travelOutDays + travelBackDays) &&
    getDayCount(entry) <= 366 &&
    [travelOutDays, travelBackDays].every((days) => days >= 0 && days <= 3) &&
    countCharacters(note) <= 500
  );
}

function listNotes(account) {
  return listRangeEntries(account).map((entry) => entry.record.note);
}

function listBreaks(account) {
  return [...account.activities, ...account.leaves.filter((leave) => leave.kind === 'vacation')];
}

describe.each([
  ['planRota', rotaOperation],
  ['moveCrewChange', moveOperation],
  ['makeRoom', roomOperation],
  ['fillUnloggedDays', fillOperation],
])('%s', (_name, operation) => {
  test('creates no overlap', () => {
    assertProperty(operation, ({ after }) => {
      expect(findOverlaps(listRangeEntries(after))).toEqual([]);
    });
  });

  test('creates no invalid record', () => {
    assertProperty(operation, ({ after }) => {
      expect(listRangeEntries(after).filter((entry) => !isValidEntry(entry))).toEqual([]);
    });
  });

  test('changes each record at most once', () => {
    assertProperty(operation, ({ changes }) => {
      expect(new Set(changes.map((change) => change.record.id)).size).toBe(changes.length);
    });
  });

  test('loses no note', () => {
    assertProperty(operation, ({ before, after }) => {
      const remainingText = listNotes(after).join('\n');
      expect(listNotes(before).filter((note) => !remainingText.includes(note))).toEqual([]);
    });
  });

  test('undo restores the exact ledger', () => {
    assertProperty(operation, ({ before, after, changes, today }) => {
      const restored = applyChanges(after, invertChanges(before, changes));
      expect(buildLedger(restored, today).rows).toEqual(buildLedger(before, today).rows);
    });
  });
});

test.each([
  ['planRota', rotaOperation],
  ['moveCrewChange', moveOperation],
])('%s leaves vacations and activities unchanged', (_name, operation) => {
  assertProperty(operation, ({ before, after }) => {
    expect(listBreaks(after)).toEqual(listBreaks(before));
  });
});

test('moveCrewChange opens no gap in a rota that has none', () => {
  const listInnerGaps = (account, today) => {
    const { segments } = buildLedger(account, today);
    return listGaps(segments, { startDay: segments[0].startDay, endDay: segments.at(-1).endDay });
  };

  assertProperty(moveOperation, ({ before, after, today }) => {
    fc.pre(listInnerGaps(before, today).length === 0);
    expect(listInnerGaps(after, today)).toEqual([]);
  });
});

test('fillUnloggedDays leaves no unlogged day', () => {
  assertProperty(fillOperation, ({ after, today }) => {
    expect(listUnloggedGaps(buildLedger(after, today))).toEqual([]);
  });
});
