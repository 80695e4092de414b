/** Jest transformer that makes an SVG file a component, as Metro does. */
module.exports = {
  process: svgSource => ({
    code: `
      const { createElement } = require('react');
      const { parse, SvgAst } = require('react-native-svg');
      const ast = parse(${JSON.stringify(svgSource)});
      module.exports = props => createElement(SvgAst, { ast, override: props });
    `,
  }),
};
