import type { Scenario } from '@/dev/atmosphere/scenario';
import { Sky } from '@/dev/atmosphere/sky';
import type { GridStep } from '@/server/grids/source';
import { PAINTERS, type SampleProduct } from './paint';

export interface PaintTask {
  product: SampleProduct;
  scenario: Scenario;
  timeMs: number;
}

export default function paint({ product, scenario, timeMs }: PaintTask): GridStep {
  return PAINTERS[product](new Sky(scenario, timeMs));
}
