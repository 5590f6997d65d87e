import { ApiError } from '@cyclist-safety/shared/api/ApiError';

export const noRoads = (details) =>
  new ApiError(422, 'no_roads', 'This server knows no road for bicycles near that point', details);

export const noRoute = () => new ApiError(422, 'no_route', 'No roads open to bicycles join these points');

export const tooFar = () =>
  new ApiError(422, 'too_far', 'These points are too far apart to plan at once; plan the route in parts');

export const noLoop = () =>
  new ApiError(422, 'no_loop', 'The roads here make no loop of about that length; try another distance');
