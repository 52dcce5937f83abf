import { formatCount, getInitials, joinParts } from '../format-text';

describe('formatCount', () => {
  it.each([
    [0, '0 days'],
    [0.5, '0.5 days'],
    [1, '1 day'],
    [5000, '5,000 days'],
  ])('formats %d as %s', (count, expected) => {
    expect(formatCount(count, 'day')).toBe(expected);
  });

  it('uses an irregular plural', () => {
    expect(formatCount(2, 'person', 'people')).toBe('2 people');
  });
});

describe('joinParts', () => {
  it('skips empty parts', () => {
    expect(joinParts('In', undefined, '', false, 'Main entrance')).toBe('In · Main entrance');
  });
});

describe('getInitials', () => {
  it.each([
    ['  maria de la cruz ', 'MC'],
    ['Cher', 'C'],
    ['E\u0301mile Zola', 'E\u0301Z'],
    ['Ольга Иванова', 'ОИ'],
    ['𠮷田 太郎', '𠮷太'],
    ['"Sam" Reyes 🙂', 'SR'],
    ['--', ''],
  ])('abbreviates %j as %j', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
