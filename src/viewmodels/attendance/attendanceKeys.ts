/** Without `employeeId`, the key of the signed-in employee's own month. */
export function getAttendanceMonthKey(month: string, employeeId?: string) {
  return ['attendance', month, employeeId] as const;
}
