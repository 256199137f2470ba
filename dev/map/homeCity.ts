/** The gate between Montevideo's old town and its centre. */
export const HOME_CITY = { lon: -56.2005, lat: -34.9065 };
