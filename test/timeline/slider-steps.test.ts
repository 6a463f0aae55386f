import { expect, it, vi } from 'vitest';
import { sliderSteps } from '@/ui/primitives/slider-steps';

it('keeps a slider’s keys from scrolling the page, and leaves other keys to the browser', () => {
  const [stepBy, preventDefault] = [vi.fn(), vi.fn()];
  for (const key of ['ArrowLeft', 'Tab', 'End']) sliderSteps(stepBy).onKeyDown({ key, preventDefault });
  expect(stepBy.mock.calls).toEqual([[-1], [Infinity]]);
  expect(preventDefault).toHaveBeenCalledTimes(2);
});
