import { formatPhoneNumber, parsePhoneInput } from './phoneNumber';

describe('parsePhoneInput', () => {
  it.each([
    ['(11) 91234-5678', '+5511912345678'],
    ['11 9 1234-5678', '+5511912345678'],
    ['+55 11 91234-5678', '+5511912345678'],
    ['011912345678', '+5511912345678'],
    ['5511912345678', '+5511912345678'],
    ['0 21 11 91234-5678', '+5511912345678'],
    ['(55) 99123-4567', '+5555991234567'],
    ['(11) 3123-4567', '+551131234567'],
    ['(55) 3222-1234', '+555532221234'],
    ['+351 912 345 678', '+351912345678'],
    ['+1 (212) 555-0123', '+12125550123'],
    ['\u202A+55\u00A011\u00A091234\u20115678\u202C', '+5511912345678'],
    ['\u200E(11) 91234-5678\u200F\n', '+5511912345678'],
  ])('reads %j as %s', (input, phoneNumber) => {
    expect(parsePhoneInput(input)).toEqual({ phoneNumber });
  });

  it.each(['91234-5678', '99123-4567', '9 1234 5678', '3123-4567', '+55 91234-5678'])(
    'reports the missing area code of %s',
    (input) => {
      expect(parsePhoneInput(input)).toEqual({ problem: 'missingAreaCode' });
    },
  );

  it.each([
    '(11) 9123-4567',
    '(11) 91234-56789',
    '(11) 81234-5678',
    '(20) 91234-5678',
    '+351 912',
    '188',
    'Mari',
  ])('rejects %s', (input) => {
    expect(parsePhoneInput(input)).toEqual({ problem: 'invalid' });
  });

  it('treats spaces and invisible marks as blank', () => {
    expect(parsePhoneInput(' \u200E ')).toEqual({ problem: 'blank' });
  });
});

describe('formatPhoneNumber', () => {
  it.each([
    ['+5511912345678', '(11) 91234-5678'],
    ['+555532221234', '(55) 3222-1234'],
    ['+351912345678', '+351 912 345 678'],
  ])('formats %s as %s, which parses back', (phoneNumber, expected) => {
    expect(formatPhoneNumber(phoneNumber)).toBe(expected);
    expect(parsePhoneInput(expected)).toEqual({ phoneNumber });
  });

  it('returns a restored number with an unknown calling code unchanged', () => {
    expect(formatPhoneNumber('+999123456')).toBe('+999123456');
  });
});
