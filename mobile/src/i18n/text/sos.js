export const id = { sos: { button: 'SOS' } };

export const en = { sos: { button: 'SOS' } };
