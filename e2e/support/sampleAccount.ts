import {
  buildAccount,
  buildActivity,
  buildEvent,
  buildLeave,
  buildPayslipCheck,
  buildTrip,
} from '~/tests/support/builders';

const TRIP_DATES = [
  ['2026-12-04', '2026-12-26'],
  ['2027-01-15', '2027-02-06'],
  ['2027-02-26', '2027-03-20'],
  ['2027-04-09', '2027-05-01'],
];

const LEAVE_DATES = [
  ['2026-12-27', '2027-01-14'],
  ['2027-02-07', '2027-02-25'],
  ['2027-03-21', '2027-03-29'],
  ['2027-04-02', '2027-04-08'],
  ['2027-05-02', '2027-05-20'],
];

/** A 3/3 rota. On 10 March 2027 it has 20.5 days off and 10.41 days of vacation. */
export function buildSampleAccount() {
  return buildAccount({
    profile: {
      vacationPerPeriod: '2.08',
      openingDaysOff: '25.5',
      openingVacation: '6.25',
      openingDate: '2026-12-25',
      openingFromPayslip: true,
      regionCode: 'GB-SCT',
    },
    trips: TRIP_DATES.map(([startDate, endDate]) =>
      buildTrip({ startDate, endDate, travelOutDays: 1, travelBackDays: 1 })
    ),
    leaves: LEAVE_DATES.map(([startDate, endDate]) => buildLeave({ startDate, endDate })),
    activities: [buildActivity({ startDate: '2027-03-30', endDate: '2027-04-01' })],
    events: [
      buildEvent({ title: 'Wedding anniversary', startDate: '2027-03-12', endDate: '2027-03-12' }),
      buildEvent({
        title: 'Offshore medical',
        startDate: '2027-03-23',
        endDate: '2027-03-23',
        allDay: false,
        time: '10:30',
      }),
    ],
    payslipChecks: [
      buildPayslipCheck({
        closeDate: '2027-02-25',
        daysOff: '8.5',
        vacation: '10.41',
        updatedAt: '2027-02-27T18:00:00.000Z',
      }),
    ],
  });
}
