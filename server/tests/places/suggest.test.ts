import { placeRoutes } from '@eightcount/contract/routes/places';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { expect, test } from 'vitest';

async function suggest(q, query = {}) {
  const dancer = await aPerson();
  return (await dancer.call(placeRoutes.suggest, { query: { q, ...query } })).items;
}

const first = async (q, query?) => (await suggest(q, query))[0];

test.each([
  ['München', 'Munich', 'DE'],
  ['Muenchen', 'Munich', 'DE'],
  ['munchen', 'Munich', 'DE'],
  [' MUNICH ', 'Munich', 'DE'],
  ['Cologne', 'Köln', 'DE'],
  ['Giessen', 'Gießen', 'DE'],
  ['sao paulo', 'São Paulo', 'BR'],
  ['Lodz', 'Łódź', 'PL'],
  ['Saint Louis', 'St. Louis', 'US'],
  ['new york', 'New York City', 'US'],
  ['Москва', 'Moscow', 'RU'],
  ['東京', 'Tokyo', 'JP'],
  ['hambu', 'Hamburg', 'DE'],
  ['10115 Berlin', 'Berlin', 'DE'],
])('"%s" is %s', async (typed, name, country) => {
  expect(await first(typed)).toMatchObject({ name, country });
});

test.each([
  ['Springfield, IL', 'Illinois'],
  ['springfield,oregon', 'Oregon'],
  ['Springfield, Mass', 'Massachusetts'],
  ['Springfield OH', 'Ohio'],
  ['Portland, Maine, USA', 'Maine'],
  ['Albany, GA 31701', 'Georgia'],
  ['London, ON', 'Ontario'],
  ['Perth, UK', 'Scotland'],
  ['Córdoba, Spanien', 'Andalusia'],
  ['Friedberg, Bayern', 'Bavaria'],
])('"%s" is the one in %s', async (typed, region) => {
  expect(await first(typed)).toMatchObject({ region });
});

test.each([
  ['60614', '60614'],
  ['60614-1234', '60614'],
  ['02134', '02134'],
  ['M5V 3L9', 'M5V'],
  ['m5v3l9', 'M5V'],
])('"%s" is the postcode %s', async (typed, postcode) => {
  expect(await first(typed)).toMatchObject({ postcode });
});

test("a city's own name outranks another's alias", async () => {
  expect(await first('Dili', { country: 'IN' })).toMatchObject({ country: 'TL' });
});

test("the phone's country decides between cities of a size", async () => {
  expect(await first('Cambridge', { country: 'US' })).toMatchObject({ region: 'Massachusetts' });
  expect(await first('Cambridge', { country: 'GB' })).toMatchObject({ region: 'England' });
});

test("the phone's country doesn't put Paris, Texas before Paris", async () => {
  expect(await first('Paris', { country: 'US' })).toMatchObject({ country: 'FR' });
});

test('a region that we do not know is ignored', async () => {
  expect(await first('Bamberg, Oberfranken')).toMatchObject({ name: 'Bamberg', country: 'DE' });
});

test('a city proposes its time zone and currency', async () => {
  expect(await first('Osaka')).toMatchObject({ timezone: 'Asia/Tokyo', currency: 'JPY' });
});

test('a postcode takes the time zone of the nearest town', async () => {
  expect(await first('79901')).toMatchObject({ name: 'El Paso', region: 'Texas', timezone: 'America/Denver' });
});

test("a country is named in the reader's language", async () => {
  expect(await first('Graz', { language: 'de' })).toMatchObject({ countryName: 'Österreich' });
});

test.each(['Xqzzyville', '%', ', ,', 'SW1A 1AA'])('"%s" finds nothing', async (typed) => {
  expect(await suggest(typed)).toEqual([]);
});
