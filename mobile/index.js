// First, because Hermes has no Intl.PluralRules and i18next would pick the wrong plurals.
import 'intl-pluralrules';
import { createPhoneDevice } from './src/device/phoneDevice';
import { registerApp } from './src/registerApp';

registerApp(createPhoneDevice(process.env.EXPO_PUBLIC_SERVER_URL));
