import { suggestCities } from '@/functions/src/cities/cityIndex';

test.each([
  ['sao paulo', 'São Paulo'],
  ['  SÃO  PAULO ', 'São Paulo'],
  ['munchen', 'Munich'],
  ['München', 'Munich'],
  ['lodz', 'Łódź'],
  ['東京', 'Tokyo'],
])('suggests %j as %s first', async (text, expectedName) => {
  expect((await suggestCities(text))[0].name).toBe(expectedName);
});

test('tells cities of the same name apart', async () => {
  const labels = (await suggestCities('springfield')).map(({ name, region }) => `${name}, ${region}`);

  expect([new Set(labels).size, labels.includes('Springfield, IL, United States')]).toEqual([8, true]);
});

test('narrows by the text after a comma', async () => {
  expect((await suggestCities('Paris, TX'))[0].region).toBe('TX, United States');
});
