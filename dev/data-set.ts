export const SAMPLE_DATA_SET = 'sample';
