import { displayUnit, type Quantity } from './quantities';
import { METRIC_UNITS, unitsSchema, type Units } from './units';

const MEASURES: Record<keyof Units, { title: string; quantity: Quantity | null }> = {
  temp: { title: 'Temperature', quantity: 'temperature' },
  wind: { title: 'Wind speed', quantity: 'wind' },
  precip: { title: 'Rain and snow', quantity: 'rain' },
  pressure: { title: 'Pressure', quantity: 'pressure' },
  distance: { title: 'Distance', quantity: 'distance' },
  height: { title: 'Tide height', quantity: 'height' },
  clock: { title: 'Clock', quantity: null },
};

/** Each thing that has a unit, with the units to choose from. */
export const UNIT_CHOICES = unitsSchema.keyof().options.map((name) => {
  const { title, quantity } = MEASURES[name];
  const options = unitsSchema.shape[name].options.map((value) => ({
    value,
    label: quantity
      ? displayUnit(quantity, { ...METRIC_UNITS, [name]: value }).label
      : value.replace('h', '-hour'),
  }));
  return { name, title, options };
});

/** "°F, mph, in" */
export const summarizeUnits = (units: Units): string =>
  (['temperature', 'wind', 'rain'] as const).map((quantity) => displayUnit(quantity, units).label).join(', ');
