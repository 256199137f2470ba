import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';

let host;

/** Servers run outside the sandbox, where fake timers and Hermes's gaps cannot reach them. */
export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    host ??= await tsImport('../../../dev/memory/host.ts', import.meta.url);
    this.global.host = host;
  }
}
