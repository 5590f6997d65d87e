/** A phone's screen reader has its own language setting; only a browser needs telling. */
export function setPageLanguage() {}
