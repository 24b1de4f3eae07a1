module.exports = (api) => {
  api.cache(true)
  const expoPreset = require.resolve('babel-preset-expo', { paths: [require.resolve('expo')] })
  return { presets: [[expoPreset, { jsxImportSource: 'nativewind' }], 'nativewind/babel'] }
}
