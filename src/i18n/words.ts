import dayjs from 'dayjs';
import 'dayjs/locale/de';
import duration from 'dayjs/plugin/duration';
import type { ParseKeys } from 'i18next';
import type { Words } from '../core/words';
import { i18n, NUMBER_FORMATS, type Language } from '.';

dayjs.extend(duration);

export interface ScreenWords extends Words {
  language: Language;
  /** A recent moment as people say it: "Today, 08:02". */
  when(time: number): string;
  /** A countdown: "0:15". */
  clock(ms: number): string;
  /** A length of time, rounded up: "2 min". */
  roughly(ms: number): string;
}

export function wordsFor(language: Language): ScreenWords {
  const t = i18n.getFixedT(language);
  const format = (time: number, pattern: string) => dayjs(time).locale(language).format(pattern);
  return {
    language,
    // Core doesn't know the typed keys. A test checks that each one that it names exists.
    t: (key, values) => t(key as ParseKeys, { ...values }),
    number: (value) => NUMBER_FORMATS[language].format(value),
    date: (time) => format(time, t('format.date')),
    timestamp: (time) => format(time, t('format.timestamp')),
    when(time) {
      const now = dayjs();
      if (now.isSame(time, 'day')) return format(time, t('format.today'));
      if (now.subtract(1, 'day').isSame(time, 'day')) return format(time, t('format.yesterday'));
      return format(time, t(now.isSame(time, 'year') ? 'format.thisYear' : 'format.otherYear'));
    },
    clock(ms) {
      const left = dayjs.duration(Math.ceil(ms / 1000), 'seconds');
      return left.format(left.asHours() >= 1 ? `[${Math.floor(left.asHours())}]:mm:ss` : 'm:ss');
    },
    roughly(ms) {
      const minutes = ms / 60_000;
      if (minutes < 1) return t('format.seconds', { amount: Math.ceil(ms / 5000) * 5 });
      return minutes < 120
        ? t('format.minutes', { amount: Math.ceil(minutes) })
        : t('format.hours', { amount: Math.ceil(minutes / 60) });
    },
  };
}
