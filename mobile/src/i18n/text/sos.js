export const id = { sos: { button: 'SOS' }, write: { sos: { create: 'SOS' } } };

export const en = { sos: { button: 'SOS' }, write: { sos: { create: 'SOS' } } };
