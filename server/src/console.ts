import { runConsole } from './console/program';

process.exitCode = await runConsole(process.argv.slice(2), process.env);
