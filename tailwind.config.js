const { COLOURS, TYPE_COLOURS } = require('./constants/theme')

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,lib}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors: { ink: COLOURS.ink, ...TYPE_COLOURS } } }
}
