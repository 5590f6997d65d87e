import { formatFor } from '@cyclist-safety/shared/text/format';
import { i18n } from '../../i18n/index.js';

const figure = (value) => formatFor(i18n.language).number(value);

export const badgeName = ({ code }) => i18n.t(`badge.name.${code}`);

export const badgeTask = ({ fact, target }) =>
  i18n.t(`badge.task.${fact}`, { count: target, target: figure(target) });

export const badgeStatus = ({ earnedAt, progress, target }) =>
  earnedAt
    ? i18n.t('achievements.earnedOn', { date: formatFor(i18n.language).date(earnedAt) })
    : i18n.t('achievements.progress', { progress: figure(progress), target: figure(target) });
