import { placeRoutes } from '@eightcount/contract/routes/places';
import { suggestPlaces } from '../../controllers/places/suggest';
import { endpoint } from '../endpoint';

export const placeEndpoints = [endpoint(placeRoutes.suggest, (context, { query }) => suggestPlaces(context, query))];
