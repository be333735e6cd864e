/**
 * Returns a function that formats a time in UTC. The polyfilled Intl.DateTimeFormat is slow, so the
 * instance is created on first use and every result is cached: pass whole days or minutes of a day.
 */
export function createUtcFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (time: number) => string {
  const textsByTime = new Map<number, string>();
  let dateTimeFormat: Intl.DateTimeFormat | undefined;
  return (time) => {
    let text = textsByTime.get(time);
    if (text === undefined) {
      dateTimeFormat ??= new Intl.DateTimeFormat(locale, {
        ...options,
        timeZone: "UTC",
      });
      // CLDR versions differ in the kind of space before AM and PM.
      text = dateTimeFormat.format(time).replace(/\s/g, " ");
      textsByTime.set(time, text);
    }
    return text;
  };
}
