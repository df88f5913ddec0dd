/* eslint-disable @typescript-eslint/no-require-imports -- this file is loaded as CommonJS */
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Stand-ins are chosen here, at build time: without TRY_OUT=1 no `x.try-out.ts` twin is ever resolved,
// so a release cannot hold one.
if (process.env.TRY_OUT === '1') config.resolver.sourceExts.unshift('try-out.ts', 'try-out.tsx');

module.exports = config;
