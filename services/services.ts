// SEED
export interface Services {
  dataSet: string;
}
