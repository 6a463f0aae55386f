import { expect, it } from 'vitest';
import { searchTextOf } from '@/core/places/search-text';

it.each([
  ['Denver weather ', 'Denver'],
  ['Weather forecast for Paris, TX', 'Paris, TX'],
  ['weather indianapolis', 'indianapolis'],
  ['Weatherford', 'Weatherford'],
  ['weather', 'weather'],
])('searches %j as %j', (typed, searched) => {
  expect(searchTextOf(typed)).toBe(searched);
});
