/** The one port of `npm run dev`: the app, the API, its socket and the map's tiles. */
export const DEV_PORT = Number(process.env.PORT || 4600);
