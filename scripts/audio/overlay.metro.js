// The project's Metro configuration, with some of `generated/` read from an overlay folder instead.
const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const config = require('../../metro.config');

const { resolveRequest } = config.resolver;
config.resolver.resolveRequest = (context, name, platform) => {
  const [, path] = /^@\/generated\/(.+)/.exec(name) ?? [];
  const overlaid = path && resolve(process.env.GENERATED_OVERLAY, path);
  const wanted = overlaid && existsSync(overlaid) ? overlaid : name;
  return (resolveRequest ?? context.resolveRequest)(context, wanted, platform);
};

module.exports = config;
