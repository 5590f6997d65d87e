export const id = {
  admin: {
    title: 'Admin',
    hint: 'Tinjau kiriman dan sunting materi',
    onlyAdmins: 'Khusus admin',
    section: { reports: 'Aduan', hazards: 'Bahaya', events: 'Acara', lessons: 'Materi' },
  },
};

export const en = {
  admin: {
    title: 'Admin',
    hint: 'Review submissions and edit lessons',
    onlyAdmins: 'For admins only',
    section: { reports: 'Abuse', hazards: 'Hazards', events: 'Events', lessons: 'Lessons' },
  },
};
