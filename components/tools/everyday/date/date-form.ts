import { addDays } from 'date-fns/addDays';
import * as v from 'valibot';
import { toCalendarDate } from '@/lib/tools/calendar-date';
import { dateDifferenceSchema, dateOffsetSchema } from '@/lib/tools/date';
import { defineToolForm } from '@/lib/tools/form/form-definition';

const DEFAULT_DAY_COUNT = 90;

export const DATE_FORM = defineToolForm({
  toolId: 'date',
  schema: v.variant('mode', [dateDifferenceSchema, dateOffsetSchema]),
  getDefaults: () => ({
    mode: 'difference',
    startDate: toCalendarDate(new Date()),
    endDate: toCalendarDate(addDays(new Date(), DEFAULT_DAY_COUNT)),
    includeEndDate: false,
    direction: 'add',
    years: '',
    months: '',
    weeks: '',
    days: '30',
    businessDays: '',
  }),
});
