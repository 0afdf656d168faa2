import {
  canReceiveSms,
  canReceiveWhatsApp,
  formatPhoneNumber,
  parseDialableNumber,
  parsePhoneInput,
} from './phoneNumber';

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
    ['+55 81 8832-0000', '+5581988320000'],
    ['558188320000', '+5581988320000'],
    ['(11) 9123-4567', '+5511991234567'],
    ['011 6123 4567', '+5511961234567'],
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
    '(23) 91234-5678',
    '(52) 3222-1234',
    '0800 123 4567',
    '0800 12 3456',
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

describe('parseDialableNumber', () => {
  it.each([
    ['0800 123 4567', '08001234567', '0800 123 4567'],
    ['0800-12-3456', '0800123456', '0800 12 3456'],
    ['0300.123.4567', '03001234567', '0300 123 4567'],
    ['4004\u20111234', '40041234', '4004-1234'],
    ['3003 1234', '30031234', '3003-1234'],
    [' 136\n', '136', '136'],
    ['103 15', '10315', '10315'],
    ['11 4004-1234', '+551140041234', '(11) 4004-1234'],
    ['81 8832-0000', '+5581988320000', '(81) 98832-0000'],
  ])('reads %j as %s, shown as %s', (input, phoneNumber, formatted) => {
    expect(parseDialableNumber(input)).toEqual({ phoneNumber });
    expect(formatPhoneNumber(phoneNumber)).toBe(formatted);
  });

  it.each([
    ['', 'blank'],
    ['3123-4567', 'missingAreaCode'],
    ['0800 123', 'invalid'],
    ['18', 'invalid'],
    ['188;1', 'invalid'],
  ])('reports %j as %s', (input, problem) => {
    expect(parseDialableNumber(input)).toEqual({ problem });
  });
});

it.each([
  ['+5511912345678', true, true],
  ['+551131234567', false, true],
  ['+351912345678', true, true],
  ['08001234567', false, false],
])('gives %s SMS: %s, and WhatsApp: %s', (phoneNumber, hasSms, hasWhatsApp) => {
  expect(canReceiveSms(phoneNumber)).toBe(hasSms);
  expect(canReceiveWhatsApp(phoneNumber)).toBe(hasWhatsApp);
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
