import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../index.js';

const ICONS = { success: CircleCheck, warning: Clock, danger: CircleAlert, accent: Info };
const KINDS = { seen: 'success', accepted: 'success', waiting: 'warning', test: 'accent' };

export const StatusLine = ({ kind, ...words }) => <ListRow icon={ICONS[kind]} kind={kind} {...words} />;

/** How far the server got with each way of telling the contact. */
export function RecipientLines({ recipients }) {
  const { t } = useTranslation();
  return recipients.map(({ name, channel, status }, index) => (
    <StatusLine
      key={index}
      kind={KINDS[status] ?? 'danger'}
      title={t(`sos.channel.${channel}`, { name })}
      hint={t(`sos.recipient.${status}`)}
    />
  ));
}
