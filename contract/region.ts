export const REGION = 'southamerica-east1';

/** Defines the date of a duo mission, so friends in different time zones share one. */
export const DUO_TIME_ZONE = 'America/Sao_Paulo';
