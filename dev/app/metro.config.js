const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')
const path = require('node:path')

const root = path.resolve(__dirname, '../..')

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [root] },
  {
    input: path.join(root, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true
  }
)
