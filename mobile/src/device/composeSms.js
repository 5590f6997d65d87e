import { sendSMSAsync } from 'expo-sms';

/**
 * Opens the SMS composer, and resolves when the rider is back from it. An `sms:` link would resolve at once, so
 * the dialer would cover the message. Android never tells whether it was sent.
 */
export const composeSms = async (phone, text) => void (await sendSMSAsync([phone], text));
