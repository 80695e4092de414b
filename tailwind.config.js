const { COLORS, FONTS, RADII } = require('./src/constants/tokens');

module.exports = {
  content: ['./App.jsx', './src/**/*.jsx'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: COLORS,
    fontFamily: FONTS,
    extend: {
      borderRadius: {
        group: `${RADII.group}px`,
        card: `${RADII.card}px`,
      },
    },
  },
};
