import { describeCoordinates, formatCoordinates, parseCoordinates } from '../coordinates';

describe('parseCoordinates', () => {
  test.each([
    '41.88, -87.63',
    '41.88,-87.63',
    ' (41.88 \t−87.63) ',
    '41,88; -87,63',
    '41,88, -87,63',
    '41,88,-87,63',
    '41.88° N, 87.63° W',
    '41,88° N 87,63° W',
    'N41.88 W87.63',
    '87.63w 41.88n',
    `41°52'48.0"N 87°37'48.0"W`,
    '41° 52′ 48″ N, 87° 37′ 48″ W',
    '41°52’48”N 87°37’48”W',
    `41°52'48" -87°37'48"`,
    '41 52 48 N 87 37 48 W',
    'N 41° 52.800 W 087° 37.800',
    'Longitude: -87.63, Latitude: 41.88',
    'Lat 41.88 N Long 87.63 W',
    'https://www.google.com/maps/@41.88,-87.63,17z',
    'https://www.google.com/maps/place/Tower/@41.1,-87.1,9z/data=!4m6!3m5!8m2!3d41.88!4d-87.63!16s',
    'https://www.google.com/maps/search/?api=1&query=41.88%2C-87.63',
    'google.com/maps/search/41.88,+-87.63?entry=tts',
    'Dropped pin https://maps.apple.com/?ll=41.88,-87.63&q=Dropped%20Pin',
    'https://maps.apple.com/place?coordinate=41.88,-87.63&name=100%',
    'https://www.openstreetmap.org/?mlat=41.88&mlon=-87.63#map=9/41.1/-87.1',
    'https://www.openstreetmap.org/#map=17/41.88/-87.63',
    'https://www.bing.com/maps?cp=41.88%7E-87.63&lvl=16.0',
    'geo:0,0?q=41.88,-87.63(Office)',
  ])('reads %s', (text) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(41.88, 6),
      lng: expect.closeTo(-87.63, 6),
    });
  });

  test.each([
    ['48,85 2,35', { lat: 48.85, lng: 2.35 }],
    ['0, 0', { lat: 0, lng: 0 }],
    [`0°30'S 0°15'W`, { lat: -0.5, lng: -0.25 }],
  ])('reads %s', (text, expected) => {
    expect(parseCoordinates(text)).toEqual(expected);
  });

  test.each([
    '',
    '41.88',
    '41,88',
    `41° 52' 48" N`,
    '41.88, -87.63, 180',
    '141.88, 87.63',
    '41.88 N, 87.63 N',
    `41°62'N 87°37'W`,
    '233 S Wacker Dr, Chicago',
    'https://maps.app.goo.gl/AbCdEf123',
    'geo:0,0?q=Chicago',
    'https://yandex.com/maps/?ll=37.62%2C55.75',
  ])('refuses "%s"', (text) => {
    expect(parseCoordinates(text)).toBeUndefined();
  });
});

test.each([
  { lat: 0, lng: 100 },
  { lat: -0.0000001, lng: 179.1234567 },
])('formatted coordinates read back as %o', (coordinates) => {
  expect(parseCoordinates(formatCoordinates(coordinates))).toEqual(coordinates);
});

test('describeCoordinates names the hemispheres', () => {
  expect(describeCoordinates({ lat: -33.8688, lng: 151.2093 })).toBe('33.8688° S, 151.2093° E');
});
