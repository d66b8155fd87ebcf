const ROUTE_DIRECTORIES = {
  trip: 'trips',
  leave: 'leaves',
  activity: 'activities',
  event: 'events',
  cashOut: 'cash-outs',
  adjustment: 'adjustments',
};

export type EditableType = keyof typeof ROUTE_DIRECTORIES;

export function getEditRoute(recordType: EditableType, id: string): string {
  return `/${ROUTE_DIRECTORIES[recordType]}/${id}/edit`;
}
