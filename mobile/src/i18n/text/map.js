export const id = {
  map: { zoomIn: 'Perbesar peta', zoomOut: 'Perkecil peta' },
};

export const en = {
  map: { zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
};
