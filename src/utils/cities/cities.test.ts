import {findNearestCity, getCountryName, searchCities} from '.';

describe('searchCities', () => {
  test.each([
    ['lodz', 'Łódź'],
    ['gyor', 'Győr'],
    ['Varsó', 'Warszawa'],
    ['warsaw', 'Warszawa'],
    ['Budapeszt', 'Budapest'],
    ['Bécs', 'Vienna'],
    ['Londyn', 'London'],
    ['  KRAKOW ', 'Kraków'],
    ['Gyo\u030br', 'Győr'],
    ['bielsko biala', 'Bielsko-Biała'],
    ['stoke on trent', 'Stoke-on-Trent'],
    ['Debrecen, Hungary', 'Debrecen'],
    ['bud', 'Budapest'],
  ])('%j finds %s first', (query, expectedName) => {
    expect(searchCities(query)[0]?.name).toBe(expectedName);
  });

  test('a later word of a name matches', () => {
    const names = searchCities('trybunalski').map(city => city.name);

    expect(names).toContain('Piotrków Trybunalski');
  });

  test('a repeated name is listed once per country, the largest first', () => {
    const countryCodes = searchCities('London')
      .filter(city => city.name === 'London')
      .map(city => city.countryCode);

    expect(countryCodes).toEqual(['GB', 'CA']);
  });

  test('towns of one name in one country have different regions', () => {
    const regionNames = searchCities('Józefów')
      .filter(city => city.name === 'Józefów')
      .map(city => city.regionName);

    expect(new Set(regionNames).size).toBeGreaterThan(1);
  });

  test('a blank query suggests large cities', () => {
    expect(searchCities(' ').map(city => city.name)).toEqual(
      expect.arrayContaining(['Budapest', 'Warszawa', 'London']),
    );
  });

  test('a short query returns at most 30 cities', () => {
    expect(searchCities('s')).toHaveLength(30);
  });

  test.each(['qqqzzz', '|', '.*', '🙂'])('%j finds nothing', query => {
    expect(searchCities(query)).toEqual([]);
  });
});

describe('findNearestCity', () => {
  test.each([
    ['Erzsébetváros', 47.5009, 19.0693, 'Budapest'],
    ['Újpest', 47.5615, 19.0906, 'Budapest'],
    ['Rákoskeresztúr', 47.48, 19.25, 'Budapest'],
    ['Mokotów', 52.1934, 21.0349, 'Warszawa'],
    ['Ursynów', 52.1505, 21.0504, 'Warszawa'],
    ['Islington', 51.5362, -0.103, 'London'],
    ['Nowa Huta', 50.0717, 20.0378, 'Kraków'],
    ['Rathmines', 53.3225, -6.2657, 'Dublin'],
  ])('the district %s belongs to its city', (_name, lat, lng, expectedName) => {
    expect(findNearestCity({lat, lng})?.name).toBe(expectedName);
  });

  test('a town beside a large city keeps its own name', () => {
    expect(findNearestCity({lat: 47.4621, lng: 18.9529})?.name).toBe('Budaörs');
  });

  test('the open sea has no city', () => {
    expect(findNearestCity({lat: 40, lng: -40})).toBeNull();
  });
});

test('a country is named in the given language', () => {
  expect(getCountryName('PL', 'hu')).toBe('Lengyelország');
});
