import { EMERGENCY_NUMBERS } from '@cyclist-safety/shared/constants/sos';
import { useText } from '../../ui/language.js';
import { Notice } from '../../ui/Page.jsx';
import * as texts from './text.js';

export function SosBanner({ sos, name, hasPosition, timeOf }) {
  const text = useText(texts);
  if (sos.resolvedAt) {
    return (
      <Notice kind="success" role="status" title={text.safeTitle(name)}>
        <p>{text.safe(timeOf(sos.resolvedAt))}</p>
      </Notice>
    );
  }
  return (
    <Notice kind="sos" role="alert" title={text.sosTitle(name)}>
      <p>{text.sosCause[sos.trigger](timeOf(sos.createdAt))}</p>
      <ol>
        <li>{text.sosCallRider(name)}</li>
        <li>{hasPosition ? text.sosCallHelp : text.sosCallHelpUnplaced}</li>
      </ol>
      <div className="actions">
        {['police', 'ambulance'].map((service) => (
          <a key={service} className="button secondary" href={`tel:${EMERGENCY_NUMBERS[service]}`}>
            {text[service]} {EMERGENCY_NUMBERS[service]}
          </a>
        ))}
      </div>
    </Notice>
  );
}

export function SilenceBanner({ silence, name, isAdvised, timeOf }) {
  const text = useText(texts);
  const { title, cause } = text[silence.kind];
  return (
    <Notice kind="warning" role="alert" title={title(timeOf(silence.since))}>
      <p className="small">{cause}</p>
      {!isAdvised && (
        <p className="small">
          <strong>{text.silenceAdvice(name, EMERGENCY_NUMBERS.police)}</strong>
        </p>
      )}
    </Notice>
  );
}

export function CutOffBanner() {
  const text = useText(texts);
  return (
    <Notice kind="info" role="alert" title={text.cutOffTitle}>
      <p className="small">{text.cutOff}</p>
    </Notice>
  );
}
