export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

const KM_PER_MILE = 1.609344;

export const inUnit = (km: number, unit: DistanceUnit) => (unit === 'km' ? km : km / KM_PER_MILE);
