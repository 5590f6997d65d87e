import { useContext, useEffect } from 'react';
import { LanguageContext, useText } from './language.js';
import * as texts from './text.js';

/** The frame of a public page. `map` lies beside the content, or on a phone above it unless that `isUrgent`. */
export function Page({ title, banner, map, isUrgent, children }) {
  const { otherLanguage } = useText(texts);
  const { setLanguage } = useContext(LanguageContext);
  useEffect(() => void (document.title = `${title} · Cyclist Safety`), [title]);
  return (
    <main className={map ? 'page with-map' : 'page'} data-urgent={isUrgent}>
      <header>
        <img src="/app/icon.svg" alt="" width="28" height="28" />
        <strong>Cyclist Safety</strong>
        <button className="link" lang={otherLanguage.code} onClick={() => setLanguage(otherLanguage.code)}>
          {otherLanguage.name}
        </button>
      </header>
      <div className="banners">{banner}</div>
      {map && <div className="map-slot">{map}</div>}
      <div className="content">{children}</div>
    </main>
  );
}

/** A page that has only one thing to say. */
export const MessagePage = ({ title, message, children }) => (
  <Page title={title}>
    <div className="message" role="status">
      <h1>{title}</h1>
      {message && <p className="muted">{message}</p>}
      {children}
    </div>
  </Page>
);

/** The page before its first reply. */
export function WaitingPage({ hasFailed }) {
  const text = useText(texts);
  if (!hasFailed) return <MessagePage title={text.loading} />;
  return (
    <MessagePage title={text.unreachableTitle} message={text.unreachable}>
      <button className="button" onClick={() => location.reload()}>
        {text.retry}
      </button>
    </MessagePage>
  );
}

/** `kind` is `info`, `success`, `warning` or `sos`. */
export const Notice = ({ kind, title, children, ...props }) => (
  <section className={`notice ${kind}`} {...props}>
    <h2>{title}</h2>
    {children}
  </section>
);
