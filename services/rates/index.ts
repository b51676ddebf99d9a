import Constants from 'expo-constants';

import { httpsRateSource } from './https-source';
import { createRates } from './store';

export const useRates = createRates(httpsRateSource(Constants.expoConfig?.extra?.ratesUrl));
