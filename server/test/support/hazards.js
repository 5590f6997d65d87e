export const pointGeometry = ({ lat, lng }) => ({ type: 'Point', coordinates: [lng, lat] });

/** A hazard on the map, by default a pothole at `point`, reported and approved by `admin` through the API. */
export async function approvedHazard(admin, point, report) {
  const { body } = await admin.post('/hazards', {
    type: 'pothole',
    geometry: pointGeometry(point),
    ...report,
  });
  return (await admin.post(`/admin/hazards/${body.id}/review`, { status: 'approved' })).body;
}
