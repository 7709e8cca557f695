import { defineUnit } from './unit';

/** Base unit: byte. */
export const DATA_UNITS = [
  defineUnit('byte', 'Byte', 'B', 1),
  defineUnit('kilobyte', 'Kilobyte', 'kB', '1e3'),
  defineUnit('megabyte', 'Megabyte', 'MB', '1e6'),
  defineUnit('gigabyte', 'Gigabyte', 'GB', '1e9'),
  defineUnit('terabyte', 'Terabyte', 'TB', '1e12'),
  defineUnit('petabyte', 'Petabyte', 'PB', '1e15'),
  defineUnit('kibibyte', 'Kibibyte', 'KiB', 2 ** 10),
  defineUnit('mebibyte', 'Mebibyte', 'MiB', 2 ** 20),
  defineUnit('gibibyte', 'Gibibyte', 'GiB', 2 ** 30),
  defineUnit('tebibyte', 'Tebibyte', 'TiB', 2 ** 40),
  defineUnit('bit', 'Bit', 'bit', 1, 8),
  defineUnit('kilobit', 'Kilobit', 'kbit', '1e3', 8),
  defineUnit('megabit', 'Megabit', 'Mbit', '1e6', 8),
  defineUnit('gigabit', 'Gigabit', 'Gbit', '1e9', 8),
];

/** Base unit: bit per second. */
export const DATA_RATE_UNITS = [
  defineUnit('bit-per-second', 'Bit per second', 'bps', 1),
  defineUnit('kilobit-per-second', 'Kilobit per second', 'kbps', '1e3'),
  defineUnit('megabit-per-second', 'Megabit per second', 'Mbps', '1e6'),
  defineUnit('gigabit-per-second', 'Gigabit per second', 'Gbps', '1e9'),
  defineUnit('kilobyte-per-second', 'Kilobyte per second', 'kB/s', '8e3'),
  defineUnit('megabyte-per-second', 'Megabyte per second', 'MB/s', '8e6'),
  defineUnit('gigabyte-per-second', 'Gigabyte per second', 'GB/s', '8e9'),
  defineUnit('gigabyte-per-hour', 'Gigabyte per hour', 'GB/h', '8e9', 3600),
];
