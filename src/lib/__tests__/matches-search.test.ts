import { matchesSearch } from '../matches-search';

describe('matchesSearch', () => {
  it('ignores case, accents and word order', () => {
    expect(matchesSearch('Tomás Ortega', ' ORT tomas')).toBe(true);
  });

  it('requires every word', () => {
    expect(matchesSearch('Tomás Ortega', 'tomas nair')).toBe(false);
  });
});
