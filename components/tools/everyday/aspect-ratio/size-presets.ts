import type { PickerOption } from '../../shared/OptionPickerDialog';

/** Each value is `width:height`. */
export const RATIO_ROWS = [
  { label: 'Landscape ratios', ratios: ['16:9', '4:3', '3:2', '21:9'] },
  { label: 'Square and portrait ratios', ratios: ['9:16', '4:5', '2:3', '1:1'] },
];

const RESOLUTIONS = [
  ['720p HD', 1280, 720],
  ['1080p Full HD', 1920, 1080],
  ['1440p QHD', 2560, 1440],
  ['Ultrawide QHD', 3440, 1440],
  ['4K UHD', 3840, 2160],
  ['8K UHD', 7680, 4320],
  ['Square post', 1080, 1080],
  ['Portrait post', 1080, 1350],
  ['Story or reel', 1080, 1920],
  ['Link preview', 1200, 630],
  ['A4 at 300 dpi', 2480, 3508],
] as const;

/** Each value is `width:height`. */
export const RESOLUTION_OPTIONS: PickerOption<string>[] = RESOLUTIONS.map(([label, width, height]) => ({
  value: `${width}:${height}`,
  label,
  description: `${width} × ${height}`,
}));
