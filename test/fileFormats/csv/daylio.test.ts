import {readLines} from './csvTestHelpers';

const HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';

describe('Daylio rows', () => {
  it('reads the date, time, mood name and note', async () => {
    const result = await readLines([HEADER, '2026-02-03,3 Feb,Tuesday,7:05 pm,Rad,swim,Lake,Cold']);

    expect(result.moodRows).toEqual([
      {
        lineNumber: 2,
        localDate: '2026-02-03',
        localTime: '19:05',
        moodName: 'rad',
        note: 'Lake\nCold',
      },
    ]);
  });

  it('keeps two entries of the same minute', async () => {
    const line = '2026-02-03,3 Feb,Tuesday,20:00,good,,,';

    expect((await readLines([HEADER, line, line])).moodRows).toHaveLength(2);
  });

  it.each([
    ['One <b>bold</b> day<br><br>Two', 'One bold day\n\nTwo'],
    ['List<ul><li>a</li><li>b</li></ul>', 'List\n• a\n• b'],
    ['Fish &amp; chips &lt;b&gt; &#233;', 'Fish & chips <b> é'],
    ['3 < 5 and 7 > 2 <sigh>', '3 < 5 and 7 > 2 <sigh>'],
    ['<br>', null],
  ])('converts the note %j to plain text', async (html, expectedNote) => {
    const result = await readLines([
      'full_date,date,weekday,time,mood,activities,scales,note_title,note',
      `2026-02-03,3 Feb,Tuesday,20:00,good,,Sleep: 7/10,,"${html}"`,
    ]);

    expect(result.moodRows[0].note).toBe(expectedNote);
  });

  it('reports a row without a mood', async () => {
    const result = await readLines([HEADER, '2026-02-03,3 Feb,Tuesday,20:00,,,,']);

    expect(result.skippedRows).toMatchObject([{lineNumber: 2, errorCode: 'moodMissing'}]);
  });
});
