import { useState } from 'react';

/** Returns the date on which the component mounted. Schedules count their months from it. */
export function useToday(): Date {
  const [today] = useState(() => new Date());
  return today;
}
