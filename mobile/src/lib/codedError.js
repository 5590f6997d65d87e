/** A failure on the phone itself, which the rider reads as the text `error.<code>`. */
export const codedError = (code) => Object.assign(new Error(code), { code });
