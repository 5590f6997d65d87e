import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { LanguageContext } from './language.js';
import './page.css';

function InLanguage({ children }) {
  const [language, setLanguage] = useState(navigator.language.startsWith('en') ? 'en' : 'id');
  useEffect(() => void (document.documentElement.lang = language), [language]);
  return <LanguageContext value={{ language, setLanguage }}>{children}</LanguageContext>;
}

/** Draws a page. Its `linkId` is the slug or id in the link, less any punctuation that a chat added. */
export function showPage(Content) {
  const [linkId] = /^[\w-]*/.exec(location.pathname.split('/')[2]);
  createRoot(document.getElementById('page')).render(
    <InLanguage>
      <Content linkId={linkId} />
    </InLanguage>,
  );
}
