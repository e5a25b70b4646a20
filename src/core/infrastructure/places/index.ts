import { bundledCities } from './bundledCities';
import { devicePosition } from './devicePosition';

export const placeServices = { cities: bundledCities, position: devicePosition };
