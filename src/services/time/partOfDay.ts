/** The part of the day that an `HH:mm` falls in. The small hours still count as evening. */
export function partOfDay(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '18:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}
