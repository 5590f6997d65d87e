import { wallClock } from '../calc/localTime.js';

const LOCALES = { id: 'id-ID', en: 'en-GB' };
const UNITS = {
  id: { second: 'dtk', minute: 'mnt', hour: 'jam', day: 'hari' },
  en: { second: 's', minute: 'min', hour: 'h', day: 'd' },
};
const DATE_STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  longDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  month: { month: 'short' },
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
};

const twoDigits = (value) => String(value).padStart(2, '0');

function createFormat(language) {
  const locale = LOCALES[language];
  const units = UNITS[language];
  // Building an Intl formatter costs far more than using one.
  const formatters = {};

  function number(value, decimals = 0) {
    formatters[decimals] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    return formatters[decimals].format(value);
  }

  function calendar(style, time, zone) {
    const key = zone ? `${style} in zone` : style;
    formatters[key] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      ...(zone && { timeZone: 'UTC' }),
    });
    return formatters[key].format(zone ? wallClock(time, zone) : new Date(time));
  }

  return {
    number,
    /** Kilometres without the unit, for a figure whose label carries it. */
    km: (metres, decimals = 1) => number(metres / 1000, decimals),
    distance: (metres) => (metres < 999.5 ? `${number(metres)} m` : `${number(metres / 1000, 1)} km`),
    /** A running time: `4:05` or `1:04:05`. */
    stopwatch(seconds) {
      const whole = Math.floor(seconds);
      const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
      return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
    },
    /** A length of time in words: `45 s`, `12 min`, `2 h 5 min`, `3 d`. */
    duration(seconds) {
      const minutes = Math.floor(seconds / 60);
      const hours = Math.floor(minutes / 60);
      if (minutes < 1) return `${Math.max(0, Math.floor(seconds))} ${units.second}`;
      if (hours < 1) return `${minutes} ${units.minute}`;
      if (hours >= 48) return `${number(Math.floor(hours / 24))} ${units.day}`;
      return minutes % 60
        ? `${hours} ${units.hour} ${minutes % 60} ${units.minute}`
        : `${hours} ${units.hour}`;
    },
    date: (time, zone) => calendar('date', time, zone),
    longDate: (time, zone) => calendar('longDate', time, zone),
    weekday: (time, zone) => calendar('weekday', time, zone),
    month: (time, zone) => calendar('month', time, zone),
    time: (time, zone) => calendar('time', time, zone) + (zone ? ` ${zone.label}` : ''),
  };
}

const FORMATS = { id: createFormat('id'), en: createFormat('en') };

/** Numbers and times in a language. Dates take one of `TIME_ZONES`, and use the device's zone without it. */
export const formatFor = (language) => FORMATS[language];
