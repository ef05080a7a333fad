/** The user's language, as handed to code that must not know where it comes from. */
export interface Words {
  language: string;
  t(key: string, values?: Record<string, string | number>): string;
  number(value: number): string;
  date(time: number): string;
  /** With seconds and the time zone. */
  timestamp(time: number): string;
}
