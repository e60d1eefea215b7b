import {findDefaultMoodMapping} from '@domain/csvImport/moodMapping';

describe('findDefaultMoodMapping', () => {
  it.each([
    ['rad', 'celebrating', 5],
    ['good', 'happy', 3],
    ['meh', 'bored', 2],
    ['bad', 'sad', 3],
    ['awful', 'sad', 5],
    ['Tired', 'tired', 3],
    ['increíble', 'celebrating', 5],
  ])('maps %s to %s with intensity %i', (moodName, mood, intensity) => {
    expect(findDefaultMoodMapping(moodName)).toEqual({mood, intensity});
  });

  it('returns null for an unknown name', () => {
    expect(findDefaultMoodMapping('wistful')).toBeNull();
  });
});
