import { roundForReading } from '@/lib/tools/round-for-reading';
import { convertUnit } from '@/lib/tools/unit-converter';

describe('convertUnit', () => {
  it('returns the value, the rate and the value in every unit of the category', () => {
    expect(convertUnit({ value: '491.67', fromUnit: 'rankine', toUnit: 'kelvin' })).toMatchObject({
      value: '273.15',
      rate: '0.5555555555555555555555555555555556',
      valuesByUnit: { celsius: '0', fahrenheit: '32', kelvin: '273.15', rankine: '491.67' },
    });
  });

  it.each([
    ['celsius', 'fahrenheit'],
    ['mile-per-us-gallon', 'liter-per-100-kilometers'],
  ])('has no rate from %s to %s', (fromUnit, toUnit) => {
    expect(convertUnit({ value: '20', fromUnit, toUnit }).rate).toBeNull();
  });

  it('accepts absolute zero', () => {
    expect(convertUnit({ value: '-273.15', fromUnit: 'celsius', toUnit: 'fahrenheit' }).value).toBe(
      '-459.67',
    );
  });

  it.each([
    ['178', 'centimeter', 'foot', '5', '10.08', 'in'],
    ['3.5', 'kilogram', 'pound', '7', '11.46', 'oz'],
    ['135', 'minute', 'hour', '2', '15', 'min'],
  ])(
    'splits %s %s into %s and its smaller unit',
    (value, fromUnit, toUnit, majorValue, minorValue, symbol) => {
      expect(convertUnit({ value, fromUnit, toUnit }).mixed).toMatchObject({
        majorValue,
        minorValue,
        minorUnit: { symbol },
      });
    },
  );

  it('does not split 71.999 inches into 5 feet and 12 inches', () => {
    expect(convertUnit({ value: '71.999', fromUnit: 'inch', toUnit: 'foot' }).mixed).toBeNull();
  });

  it.each([
    ['an empty value', { value: '' }],
    ['text', { value: 'ten' }],
    ['a value above the range', { value: '1e25' }],
    ['a value too close to 0', { value: '1e-19' }],
    ['an unknown unit', { fromUnit: 'constructor' }],
    ['units of two categories', { toUnit: 'kilogram' }],
    ['a temperature below absolute zero', { value: '-0.01', fromUnit: 'kelvin', toUnit: 'celsius' }],
    [
      'a fuel economy of 0',
      { value: '0', fromUnit: 'kilometer-per-liter', toUnit: 'liter-per-100-kilometers' },
    ],
  ])('rejects %s', (_, changes) => {
    expect(convertUnit({ value: '1', fromUnit: 'mile', toUnit: 'meter', ...changes })).toBeNull();
  });
});

describe('roundForReading', () => {
  it.each([
    ['0.62137119223', '0.6213712'],
    ['1099511627776', '1099511627776'],
    ['9460730472580800', '9460730000000000'],
    ['0', '0'],
  ])('rounds %s to %s at 7 digits', (value, expected) => {
    expect(roundForReading(value, 7).toFixed()).toBe(expected);
  });
});
