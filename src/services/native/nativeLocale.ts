import { getCountry } from 'react-native-localize';
import type { Locale } from '../DeviceServices';

export const nativeLocale: Locale = { getCountryCode: getCountry };
