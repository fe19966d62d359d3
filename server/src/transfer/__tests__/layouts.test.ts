import { describe, expect, it } from 'vitest';
import { csv, STRONG } from './files';
import { questionsFor, read, readingsIn, setsIn } from './read';

// 18:00 in New York.
const EVENING = '2024-01-15T23:00:00.000Z';
const BENCH = 'Bench Press (Barbell)';

describe('Strong', () => {
  const commas = csv(
    STRONG,
    `2024-01-15 18:00:00,"Push",1h 43m,"${BENCH}",1,135,5,0,0,"Paused, slow","Felt good",`,
    '2024-01-15 18:00:00,"Push",1h 43m,"Running",1,0,0,2.5,1500,,,',
  );

  it('asks for the units that the comma layout leaves out', async () => {
    expect(await questionsFor(commas)).toMatchObject({
      needs: ['weightUnit', 'distanceUnit'],
      examples: { weightUnit: '135', distanceUnit: '2.5' },
    });
    const answers = { weightUnit: 'lb', distanceUnit: 'mi' };
    expect(await setsIn(commas, answers)).toEqual([
      [EVENING, BENCH, 61.23, 5, null, null],
      [EVENING, 'Running', null, null, 4023.36, 1500],
    ]);
    const [workout] = (await read(commas, answers)).workouts;
    expect(workout).toMatchObject({ title: 'Push', seconds: 6180, note: 'Felt good' });
    expect([...workout.exerciseNotes.values()]).toEqual(['Paused, slow']);
  });

  it('takes each row’s own unit in the older Android layout, whatever was answered', async () => {
    const file = csv(
      'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes;Workout Duration',
      `2024-01-15 18:00:00;Push;${BENCH};1;62,5;kg;5;;;;0;;;21min`,
      `2024-01-15 18:00:00;Push;${BENCH};2;100;lbs;5;;;;0;;;21min`,
      '2024-01-15 18:00:00;Push;Running;1;;;0;;1;mi.;600;;;21min',
    );
    expect(await setsIn(file, { weightUnit: 'lb' })).toEqual([
      [EVENING, BENCH, 62.5, 5, null, null],
      [EVENING, BENCH, 45.36, 5, null, null],
      [EVENING, 'Running', null, null, 1609.34, 600],
    ]);
  });

  it('keeps the warm-ups of version 6, and takes no rest or note for a set', async () => {
    const row = cells => cells.map(cell => `"${cell}"`).join(';');
    const set = (order, ...rest) =>
      row([1, '2024-01-15 18:00:00', 'Push', 3600, BENCH, order, ...rest]);
    const file = csv(
      row(
        'Workout #,Date,Workout Name,Duration (sec),Exercise Name,Set Order,Weight (kg),Reps,RPE,Distance (meters),Seconds,Notes,Workout Notes'.split(
          ',',
        ),
      ),
      set('Note', '', '', '', '', '', 'Seat on 4', ''),
      set('W', '40.0', 10, '', '', '', '', ''),
      set('Rest Timer', '', '', '', '', '120.0', '', ''),
      set('F', '80.0', 4, 10, '', '', '', ''),
    );
    expect(await setsIn(file)).toEqual([
      [EVENING, BENCH, 40, 10, null, null, 'warm-up'],
      [EVENING, BENCH, 80, 4, null, null],
    ]);
    expect(await read(file)).toMatchObject({
      skipped: [],
      workouts: [{ title: 'Push', seconds: 3600 }],
    });
  });

  it('reads the 2017 layout, whose headers are the units', async () => {
    const file = csv(
      'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes',
      '2024-01-15 18:00:00,"A","Squat",0,70.0,5,0.0,0,""',
      '2024-01-15 18:00:00,"A","Running",0,0.0,0,5.0,1800,""',
    );
    expect(await setsIn(file)).toEqual([
      [EVENING, 'Squat', 70, 5, null, null],
      [EVENING, 'Running', null, null, 5000, 1800],
    ]);
  });

  it('has translated headers matched, suggesting the order of the English ones', async () => {
    const file = csv(
      '日期,锻炼名称,时长,运动名称,组序,重量,次数,距离,秒,备注,锻炼备注,RPE',
      `2024-01-15 18:00:00,"晚间",1小时13分钟,"${BENCH}",1,44.09245243697551,8,0,0,,,`,
    );
    const { needs, columns } = await questionsFor(file);
    expect(needs).toEqual(['columns']);
    const options = { columns: columns.map(({ role }) => role), weightUnit: 'lb' };
    expect(await setsIn(file, options)).toEqual([[EVENING, BENCH, 20, 8, null, null]]);
    expect((await read(file, options)).workouts[0].seconds).toBe(4380);
  });
});

it.each([
  ['weight_kg', 'distance_miles', '15 Jan 2024, 18:00', 60, 3218.69],
  ['weight_lbs', 'distance_km', 'Jan 15, 2024, 6:00 PM', 27.22, 2000],
  ['weight_kg', 'distance_km', '15 janv. 2024, 18:00', 60, 2000],
])('reads Hevy with %s, %s and %s', async (weight, distance, start, kg, metres) => {
  const opening = `"Evening 💪","${start}","15 Jan 2024, 19:00",""`;
  const file = csv(
    `"title","start_time","end_time","description","exercise_title","superset_id","exercise_notes","set_index","set_type","${weight}","reps","${distance}","duration_seconds","rpe"`,
    `${opening},"${BENCH}",,"",0,"warmup",60,10,,,`,
    `${opening},"Pull Up",,"",0,"failure",,7,,,`,
    `${opening},"Walking",,"",0,"normal",,,2,1200,`,
  );
  expect(await setsIn(file)).toEqual([
    [EVENING, BENCH, kg, 10, null, null, 'warm-up'],
    [EVENING, 'Pull Up', null, 7, null, null],
    [EVENING, 'Walking', null, null, metres, 1200],
  ]);
  expect((await read(file)).workouts).toMatchObject([{ title: 'Evening 💪', seconds: 3600 }]);
});

it('reads FitNotes, which does not quote a name that holds a comma', async () => {
  const file = csv(
    'Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time,Comment',
    '2024-01-15,Press (Each Side, Seated),Shoulders,12.5,kgs,8,,,,',
    '2024-01-15,Cycling,Cardio,,,,800.0,m,0:05:00,',
    '2024-01-16,Deadlift,Back,225.0,lbs,3,,,,"Belt, chalk"',
  ).trim();
  expect(await setsIn(file)).toEqual([
    ['2024-01-15', 'Press (Each Side, Seated)', 12.5, 8, null, null],
    ['2024-01-15', 'Cycling', null, null, 800, 300],
    ['2024-01-16', 'Deadlift', 102.06, 3, null, null],
  ]);
});

describe('measurements', () => {
  const weighIn = (kg, fat) => [
    [EVENING, 'weight_kg', kg],
    [EVENING, 'body_fat_pct', fat],
  ];

  it.each([
    ['kg', 80],
    ['lb', 36.29],
  ])('turns Withings’ fat mass in %s into a percentage', async (unit, kg) => {
    const masses = ['Weight', 'Fat mass', 'Bone mass', 'Muscle mass', 'Hydration'];
    const header = `Date,${masses.map(name => `"${name} (${unit})"`)},Comments`;
    const file = csv(header, '"2024-01-15 18:00:00",80.00,20.00,3.1,,,');
    expect(await readingsIn(file)).toEqual(weighIn(kg, 25));
  });

  it('has German Withings headers matched, and keeps their units', async () => {
    const file = csv(
      'Date,"Gewicht (kg)","Fettmasse (kg)","Knochenmasse (kg)","Muskelmasse (kg)","Wasseranteil (kg)",Kommentare',
      '"2024-01-15 18:00:00",80.00,20.00,,,,',
    );
    const columns = (await questionsFor(file)).columns.map(({ role }) => role);
    expect(await readingsIn(file, { columns })).toEqual(weighIn(80, 25));
  });

  it('reads Fitbit’s body section alone, once the unit is given', async () => {
    const file = csv(
      'Body',
      'Date,Weight,BMI,Fat',
      '"2024-01-15","180.4","26.1","0"',
      '',
      'Foods',
      'Date,Calories In',
      '"2024-01-15","250"',
    );
    expect((await questionsFor(file)).needs).toEqual(['weightUnit']);
    expect(await readingsIn(file, { weightUnit: 'lb' })).toEqual([
      ['2024-01-15', 'weight_kg', 81.83],
    ]);
    expect((await read(file, { weightUnit: 'lb' })).skipped).toEqual([
      { row: 6, reason: expect.stringContaining('Another table') },
    ]);
  });

  it.each(['"January 15, 2024 6:00:00 PM"', '2024.01.15 18:00:00', '"01/15/2024, 18:00:00"'])(
    'reads Renpho dated %s',
    async date => {
      const file = csv(
        'Time of Measurement,Weight(lb),BMI,Body Fat(%),Fat-free Body Weight(lb),Subcutaneous Fat(%),Visceral Fat,Metabolic Age,Remarks',
        `${date},200.0,27.1,--,150.0,--,9,41,--`,
      );
      expect(await readingsIn(file)).toEqual([[EVENING, 'weight_kg', 90.72]]);
    },
  );

  it('reads Renpho with the time apart and decimal commas', async () => {
    const file = csv(
      'Date,Time,Weight(kg),Body Fat(%),Fat-Free Mass(kg)',
      '15/01/2024,18:00:00,"82,1","22,3%","63,8"',
    );
    expect(await readingsIn(file)).toEqual(weighIn(82.1, 22.3));
  });

  it.each([
    ['1', csv('15.01.2024 18:00,80.5,21.0,55.0,40.0,90.0,0.0,')],
    [
      '2',
      csv(
        '"biceps","bone","caliper1","caliper2","caliper3","calories","chest","comment","dateTime","fat","hip","lbm","muscle","neck","thigh","visceralFat","waist","water","weight"',
        '0.0,3.0,0.0,0.0,0.0,0.0,0.0,"","2024-01-15 18:00",21.0,0.0,0.0,40.0,0.0,0.0,0.0,90.0,55.0,80.5',
        '.0,55.0,79.1',
      ),
    ],
    [
      '3',
      csv(
        'DATE,TIME,BMI,BODY_FAT,COMMENT,WAIST,WATER,WEIGHT',
        '2024-01-15,18:00:00.000123,24.8,21.0,,90.0,55.0,80.5',
      ),
    ],
  ])('reads openScale %s', async (_version, file) => {
    expect((await questionsFor(file)).needs).toEqual(['weightUnit', 'lengthUnit']);
    expect(await readingsIn(file, { weightUnit: 'kg' })).toEqual([
      ...weighIn(80.5, 21),
      [EVENING, 'waist_cm', 90],
    ]);
  });

  it('reads a home-made sheet with its units in odd places', async () => {
    const file = csv(
      'My progress',
      '',
      'Day;Waist;Weight;Steps',
      ';inches;;',
      '26th August 2024;36;12st 6lb;8.500',
    );
    expect(await readingsIn(file)).toEqual([
      ['2024-08-26', 'weight_kg', 78.93],
      ['2024-08-26', 'waist_cm', 91.44],
      ['2024-08-26', 'steps', 8500],
    ]);
  });

  it('asks about lengths that do not fit the answer about weight', async () => {
    const file = csv('Date,Weight,Waist', '2024-01-15,80,34');
    expect((await questionsFor(file, { weightUnit: 'kg' })).needs).toEqual(['lengthUnit']);
  });

  it('takes neither loads for body weights nor eaten fat for body fat', async () => {
    const lifts = csv('Date,Übung,Weight (kg),Reps', '2024-01-15,Kniebeuge,80,5');
    expect((await questionsFor(lifts)).needs).toEqual(['columns']);
    const diet = csv('Date,Weight (kg),Carbs,Fat', '2024-01-15,80,200,60');
    expect(await readingsIn(diet)).toEqual([['2024-01-15', 'weight_kg', 80]]);
  });
});
