import table from '../generated/places.json';

// Metro's inline requires leave the table untouched until this is first called.
export const loadPlaceTable = async () => table;

export const fetchPlaceTableAhead = () => {};
