const { getDefaultConfig } = require('expo/metro-config');

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
if (!/^https:\/\/[^\s/?#]+\/?$/.test(serverUrl) || !URL.canParse(serverUrl)) {
  throw new Error(
    "Set EXPO_PUBLIC_SERVER_URL to the server's https address, with no path, such as https://ask.example.org. " +
      'To develop against `npm run dev`, start Metro with `npm run dev:phone`.',
  );
}

const config = getDefaultConfig(__dirname);

// The address is written into the compiled entry file, so a cached one must not outlive it.
module.exports = { ...config, cacheVersion: serverUrl };
