export {findNearestCity} from './findNearestCity';
export {getCountryName} from './getCountryName';
export {searchCities} from './searchCities';
export type {City} from './types';
