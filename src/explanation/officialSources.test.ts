import { listOfficialSources } from './officialSources';

const sources = listOfficialSources('pt-BR').flatMap((group) => group.sources);

test('every source is on a government or court site', () => {
  for (const { url } of sources) expect(url).toMatch(/^https:\/\/[\w.]*(gov|jus)\.br(\/|$)/);
});

test('no source is listed twice', () => {
  expect(new Set(sources.map(({ url }) => url)).size).toBe(sources.length);
});

test('an act that spans several periods is described by its first', () => {
  expect(sources.find(({ label }) => label === 'Lei 15.191/2025')?.description).toBe(
    'Tabela do imposto de renda a partir de 01/05/2025',
  );
});
