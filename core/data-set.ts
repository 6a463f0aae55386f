/** Names weather that comes from the agencies, in the database, tile addresses and storage keys. */
export const OFFICIAL_DATA_SET = 'official';
