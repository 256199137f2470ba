/** Uruguay. Texts go to the local inbox, so no real phone hears of them. */
export const COUNTRY_CODE = '598';

export const TEST_LOGINS = {
  ana: { name: 'Ana', number: '99 000 001' },
  bruno: { name: 'Bruno', number: '99 000 002' },
  carla: { name: 'Carla', number: '99 000 003' },
};

/** E.164 without the plus. */
export const digitsOf = (number: string) => COUNTRY_CODE + number.replaceAll(' ', '');
