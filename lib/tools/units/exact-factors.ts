// Exact by definition: the 1959 international yard and pound, the 231-cubic-inch US gallon and the imperial gallon.
export const METERS_PER_INCH = '0.0254';
export const METERS_PER_FOOT = '0.3048';
export const METERS_PER_YARD = '0.9144';
export const METERS_PER_MILE = '1609.344';
export const METERS_PER_NAUTICAL_MILE = '1852';
export const KILOGRAMS_PER_POUND = '0.45359237';
export const LITERS_PER_US_GALLON = '3.785411784';
export const LITERS_PER_UK_GALLON = '4.54609';
/** Standard gravity, in m/s². */
export const STANDARD_GRAVITY = '9.80665';
