import { parseTimeOfDay } from '../timeOfDay';

describe('parseTimeOfDay', () => {
  it.each([
    '21:30',
    '21.30',
    '2130',
    ' 21 30 ',
    '21h30',
    '21,30',
    '9:30 pm',
    '9:30PM',
    '930p',
    '9.30 p.m.',
    '9:30\u202FPM',
    '21:30 pm',
    '٢١:٣٠',
    '２１：３０',
  ])('reads %j as 21:30', (text) => {
    expect(parseTimeOfDay(text)).toEqual({ hour: 21, minute: 30 });
  });

  it.each([
    ['12 am', 0, 0],
    ['12:05 pm', 12, 5],
    ['930', 9, 30],
    ['130', 1, 30],
    ['0005', 0, 5],
    ['7', 7, 0],
  ])('reads %j as hour %i and minute %i', (text, hour, minute) => {
    expect(parseTimeOfDay(text)).toEqual({ hour, minute });
  });

  it.each(['24:00', '9:60', '9:3', '13 am', '0 pm', '21300', '-9:30', 'soon', ''])(
    'refuses %j',
    (text) => {
      expect(parseTimeOfDay(text)).toBeNull();
    },
  );
});
