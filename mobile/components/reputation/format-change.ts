/** Formats a reliability change with its sign: "+2", "−10" or "0". */
export function formatReliabilityChange(change: number): string {
  if (change > 0) return `+${change}`;
  return change < 0 ? `−${-change}` : '0';
}
