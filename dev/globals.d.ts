// Both declare setTimeout, and the later one wins. The server's code needs Node's.
/// <reference types="react-native" />
/// <reference types="node" />
/// <reference types="vite/client" />
