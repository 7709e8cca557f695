import type { Services } from '@/services/services';
import { createFakeNotifications } from '../fakes/fake-notifications';
import { PreviewDatePicker } from './PreviewDatePicker';
import { previewFiles } from './preview-files';
import { previewLocaleSource } from './preview-locale';

/** Stand-ins for the device services that a browser lacks. */
export function createPreviewServices(): Partial<Services> {
  return {
    haptics: { play: () => {} },
    systemUi: { setColorScheme: () => {}, focusScreenReader: () => {} },
    locale: previewLocaleSource,
    files: previewFiles,
    notifications: createFakeNotifications(),
    DatePicker: PreviewDatePicker,
  };
}
