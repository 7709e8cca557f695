import type { DatePicker } from '@/services/date-picker';

export const PreviewDatePicker: DatePicker = () => <input type="date" />;
