import { useEffect, useState } from 'react';
import { zLocalDate } from '../../api/generated/schemas';

/** A link can carry any year, but time zone conversion needs one of four digits. */
const zLinkedDate = zLocalDate.regex(/^2/);

/** Returns `[date, setDate]`. A valid `routeParams.date` selects that day; today follows midnight. */
export function useSelectedDate(routeParams, today) {
  const [selectedDate, setSelectedDate] = useState(null);

  useEffect(() => {
    if (zLinkedDate.safeParse(routeParams?.date).success) {
      setSelectedDate(routeParams.date);
    }
  }, [routeParams]);

  return [selectedDate ?? today, date => setSelectedDate(date === today ? null : date)];
}
