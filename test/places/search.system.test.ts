import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startSampleServer } from '@/test/support/sample-server';

let server;
beforeAll(async () => void (server = await startSampleServer({ ROLE: 'api' })));
afterAll(() => server.stop());

const get = (url, query) => server.platform.api.inject({ url, query });
const search = async (q) => (await get('/v1/search', { q })).json();
const labels = async (q) => (await search(q)).places.map(({ name, region }) => `${name}, ${region}`);

describe('searching for a place', () => {
  it.each([
    [
      'Denver, Colorado',
      [
        'Denver',
        '  dENVER ',
        'denv',
        'colorado',
        'Denver, CO',
        'denver colorado usa',
        'Denvr',
        'Dnever',
        'denvver co',
        '80202',
        'Denver, CO 80202-1234',
        '８０２０２',
        'zip 80202.',
        '5 Oak Ct 80202',
        '123 Main St, Denver, CO',
        '1 Main St, Denver, CO 80202, United States',
      ],
    ],
    ['St. Louis, Missouri', ['St Louis', 'Saint Louis', 'st. louis, mo', 'stlouis', 'saint luis mo']],
    ['New York City, New York', ['New York', 'newyork', 'new\u00a0york', 'NYC', 'New York, NY', 'new yrok']],
    ['São Paulo, São Paulo', ['São Paulo', 'sao paulo', 'Sa\u0303o Paulo, Brazil']],
    ['Helsingør, Capital Region', ['Helsingør', 'helsingor denmark']],
    ['Munich, Bavaria', ['Munich', 'München', 'muenchen', '80331 München']],
    ['Köln, North Rhine-Westphalia', ['Köln 50667']],
    ['Paris, Île-de-France', ['Paris, FR 75001']],
    ['Fort Worth, Texas', ['Fort Worth', 'ft. worth']],
    ["Coeur d'Alene, Idaho", ['Coeur d’Alene', 'coeur dalene']],
    ['London, Ontario', ['London, ON', 'london canada', 'london ont', 'London, ON N6A 3K7']],
    ['London, England', ['London', 'london uk', 'Лондон']],
    ['Portland, Maine', ['Portland 04101']],
    ['Paris, Texas', ['paris tx', 'Paris, Texas, United States']],
    ['Houston, Texas', ['Huston', '11201 Westheimer Rd, Houston, TX, USA']],
    ['Washington, District of Columbia', ['Washington DC', 'washington, d.c.', 'DC', 'Washington']],
    ['Santa Fe, New Mexico', ['santa fe nm', 'Santa Fe 87501']],
    ['Los Angeles, California', ['los ang', 'Los Angelos', 'L.A.', 'California']],
    ['Tokyo, Tokyo', ['Japan']],
  ])('finds %s however it is typed', async (place, spellings) => {
    for (const spelling of spellings) expect.soft((await labels(spelling))[0], spelling).toBe(place);
  });

  it('labels places that share a name, and puts the named state first', async () => {
    expect((await labels('Portland')).slice(0, 2)).toEqual(['Portland, Oregon', 'Portland, Maine']);
    expect((await labels('portland me'))[0]).toBe('Portland, Maine');
  });

  it('keeps the leading zero of a ZIP code', async () => {
    expect((await search('02108')).places).toMatchObject([
      { name: 'Boston', country: 'United States', timeZone: 'America/New_York' },
    ]);
  });

  it.each([
    ['00901', 'San Juan', 'America/Puerto_Rico'],
    ['San Juan, PR 00901', 'San Juan', 'America/Puerto_Rico'],
    ['Puerto Rico 00717', 'Ponce', 'America/Puerto_Rico'],
    ['00802', 'Charlotte Amalie', 'America/St_Thomas'],
  ])("finds a territory's ZIP code in %s", async (q, name, timeZone) => {
    expect((await search(q)).places).toMatchObject([{ name, timeZone }]);
  });

  it("gives a town the forecast's own time zone, and a position a name from its own side of a border", async () => {
    expect((await search('Rockwood TN')).places[0].timeZone).toBe('America/New_York');
    expect((await get('/v1/places/nearest', { lat: 31.78, lon: -106.36 })).json().name).toBe('El Paso');
  });

  it.each(['N 39° 44.4 W 104° 59.4', '39 44 24 N 104 59 24 W', '39.74, -104.99.'])('reads %s', async (q) => {
    expect((await search(q)).places).toMatchObject([{ lat: 39.74, lon: -104.99 }]);
  });

  it('keeps typed coordinates exact', async () => {
    expect((await search('39.7501, -105.0002')).places).toMatchObject([
      { lat: 39.7501, lon: -105.0002, region: 'Colorado', timeZone: 'America/Denver' },
    ]);
  });

  it.each([
    ['00000', 'know the postcode 00000'],
    ['-105, 39', 'Latitude comes first'],
  ])('says why %s finds nothing', async (q, cause) => {
    expect(await search(q)).toMatchObject({ places: [], notice: expect.stringContaining(cause) });
  });

  it.each(['%', '_', "'; drop table towns; --", '\u0000', '\\', '🌧'])('takes %j as plain text', async (q) => {
    expect((await search(q)).places).toEqual([]);
  });

  it.each([{}, { q: ' ' }, { q: 'a'.repeat(101) }])('refuses %j and names the field', async (query) => {
    const reply = await get('/v1/search', query);
    expect(reply.headers['content-type']).toContain('application/problem+json');
    expect(reply.json()).toMatchObject({ status: 400, detail: expect.stringMatching(/^q: /) });
  });
});

describe('naming a position', () => {
  it.each([
    [39.73, -104.96, 'Denver', 'America/Denver'],
    [33.45, -112.07, 'Phoenix', 'America/Phoenix'],
    [40.744, -74.03, 'Hoboken', 'America/New_York'],
    [30, -40, '30° N, 40° W', 'Etc/GMT+3'],
  ])('calls %s, %s "%s"', async (lat, lon, name, timeZone) => {
    expect((await get('/v1/places/nearest', { lat, lon })).json()).toMatchObject({ name, timeZone });
  });

  it.each([
    [{ lon: '1' }, 'lat'],
    [{ lat: '', lon: '1' }, 'lat'],
    [{ lat: '91', lon: '1' }, 'lat'],
    [{ lat: '1', lon: '0x10' }, 'lon'],
  ])('refuses %j and names %s', async (query, field) => {
    expect((await get('/v1/places/nearest', query)).json()).toMatchObject({
      status: 400,
      detail: expect.stringMatching(`^${field}: `),
    });
  });
});
