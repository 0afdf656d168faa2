import { createTimestamp, findRecordTime, getTimestamp } from './localTime';

// The tests run in America/Sao_Paulo.
describe('getTimestamp', () => {
  it('has the local date and time beside the UTC instant', () => {
    expect(getTimestamp(new Date('2027-02-01T01:30:00Z'))).toEqual({
      at: '2027-02-01T01:30:00.000Z',
      date: '2027-01-31',
      time: '22:30',
    });
  });
});

describe('createTimestamp', () => {
  it('interprets the time in the time zone of the phone', () => {
    expect(createTimestamp('2027-01-31', '22:30').at).toBe('2027-02-01T01:30:00.000Z');
  });
});

describe('findRecordTime', () => {
  it('returns the stored time of a record from another time zone', () => {
    const lisbonRecord = { at: '2027-01-10T22:30:00.000Z', date: '2027-01-10', time: '22:30' };

    expect(findRecordTime(lisbonRecord)).toBe('22:30');
  });

  it('returns the time in the zone of the phone for a format 1 record', () => {
    expect(findRecordTime({ at: '2027-01-11T01:30:00.000Z', date: '2027-01-10' })).toBe('22:30');
  });

  it('returns the time in Brasília when the zone of the phone gives another date', () => {
    // São Paulo was at UTC-2 in January 2018, so this instant is 0:30 on the 11th for the phone.
    expect(findRecordTime({ at: '2018-01-11T02:30:00.000Z', date: '2018-01-10' })).toBe('23:30');
  });

  it('returns null when neither zone gives the date of the record', () => {
    expect(findRecordTime({ at: '2027-01-08T23:00:00.000Z', date: '2027-01-09' })).toBeNull();
  });
});
