export const id = {
  notifications: {
    ongoing: 'Lokasi sedang dipakai',
    notice: 'Pemberitahuan',
    urgent: 'Peringatan mendesak',
    alarm: 'Alarm keselamatan',
  },
  locator: {
    recording: 'Merekam gowes',
    live: 'Membagikan lokasi langsung',
    sos: 'Mencari lokasi untuk SOS',
    other: 'Memakai lokasi Anda',
    sosAction: 'SOS',
  },
};

export const en = {
  notifications: {
    ongoing: 'Location in use',
    notice: 'Notices',
    urgent: 'Urgent alerts',
    alarm: 'Safety alarms',
  },
  locator: {
    recording: 'Recording your ride',
    live: 'Sharing live location',
    sos: 'Locating you for the SOS',
    other: 'Using your location',
    sosAction: 'SOS',
  },
};
