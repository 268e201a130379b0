export function createFakeCrashSink() {
  const errors = [];
  return {errors, report: error => errors.push(error)};
}
