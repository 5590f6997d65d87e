export const id = {
  photo: {
    camera: 'Kamera',
    gallery: 'Galeri',
    chosen: 'Foto pilihan Anda',
    remove: 'Hapus foto',
    failed: 'Foto gagal dimuat.',
    gone: 'Foto ini sudah tidak tersedia.',
  },
  error: {
    unsupported_image: 'Berkas ini tidak bisa dipakai. Pilih foto JPEG, PNG, atau WebP.',
    damaged_image: 'Foto ini rusak atau tidak lengkap. Pilih foto lain.',
    too_many_pixels: 'Foto ini terlalu besar. Batasnya {{limit}} megapiksel.',
    camera_denied: 'Izinkan kamera di pengaturan ponsel, atau pilih foto dari galeri.',
    no_camera: 'Kamera tidak bisa dibuka. Pilih foto dari galeri.',
    photo_lost: 'Fotonya sudah tidak ada di ponsel ini.',
  },
  problem: { unknownPhoto: 'Foto ini tidak bisa dipakai lagi. Pilih ulang fotonya.' },
};

export const en = {
  photo: {
    camera: 'Camera',
    gallery: 'Gallery',
    chosen: 'The photo you chose',
    remove: 'Remove photo',
    failed: 'The photo did not load.',
    gone: 'This photo is no longer available.',
  },
  error: {
    unsupported_image: 'This file cannot be used. Choose a JPEG, PNG or WebP photo.',
    damaged_image: 'This photo is damaged or incomplete. Choose another.',
    too_many_pixels: 'This photo is too large. The limit is {{limit}} megapixels.',
    camera_denied: 'Allow the camera in your phone’s settings, or choose a photo from the gallery.',
    no_camera: 'The camera could not be opened. Choose a photo from the gallery.',
    photo_lost: 'The photo is no longer on this phone.',
  },
  problem: { unknownPhoto: 'This photo can no longer be used. Choose it again.' },
};
