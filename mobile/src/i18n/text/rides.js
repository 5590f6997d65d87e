export const id = {
  write: { rides: { create: 'Unggah catatan gowes', remove: 'Hapus catatan gowes' } },
  error: { ride_deleted: 'Catatan gowes ini sudah dihapus.' },
};

export const en = {
  write: { rides: { create: 'Upload a ride', remove: 'Delete a ride' } },
  error: { ride_deleted: 'This ride has been deleted.' },
};
