export const id = {
  error: {
    no_roads: 'Server belum punya data jalan di sekitar titik ini.',
    no_route: 'Tidak ada jalan untuk sepeda yang menghubungkan titik-titik ini.',
    no_loop: 'Jalan di sini tidak membentuk rute putar sejauh itu. Coba jarak lain.',
    too_far: 'Titik-titik ini terlalu berjauhan untuk direncanakan sekaligus.',
    planner_busy: 'Perencana rute sedang sibuk. Coba lagi sebentar lagi.',
  },
};

export const en = {
  error: {
    no_roads: 'The server has no road data around this point yet.',
    no_route: 'No roads open to bicycles join these points.',
    no_loop: 'The roads here make no loop of that length. Try another distance.',
    too_far: 'These points are too far apart to plan at once.',
    planner_busy: 'The route planner is busy. Try again in a moment.',
  },
};
