export function RoutineDetailScreen(): null {
  return null;
}
