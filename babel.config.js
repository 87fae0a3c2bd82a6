// Jest's compiler for the code that runs in Node. The app has its own, in apps/mobile.
module.exports = {
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};
