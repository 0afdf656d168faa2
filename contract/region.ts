export const REGION = 'southamerica-east1';

/** Defines the date of a duo mission, so friends in different time zones share one. */
export const DUO_TIME_ZONE = 'America/Sao_Paulo';
/** The offset of `DUO_TIME_ZONE`, which has no daylight saving time. The app schedules a refresh by it. */
export const DUO_UTC_OFFSET = '-03:00';
