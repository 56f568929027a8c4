import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

/** Formats a past time to follow the word "Opened". */
export function formatLastOpened(timestamp: number, now: number): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (minuteCount < 1) {
    return 'just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  if (dayCount === 0) {
    return `${Math.floor(minuteCount / 60)} h ago`;
  }
  if (dayCount < 7) {
    return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
  }
  return format(timestamp, 'd MMM yyyy');
}
