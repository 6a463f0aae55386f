export const KPH_PER_KNOT = 1.852;
export const KM_PER_MILE = 1.609344;
export const MM_PER_INCH = 25.4;
