/** Jest transformer that compiles global.css to native styles, as Metro does. */
const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const {
  cssToReactNativeRuntime,
} = require('react-native-css-interop/css-to-rn');

let moduleCode = null;

// withNativeWind does not expose its options on the config that it returns.
function readInlineRem() {
  const source = readFileSync(require.resolve('../../metro.config'), 'utf8');
  const match = source.match(/inlineRem: (\d+)/);
  return match ? Number(match[1]) : undefined;
}

function compileStyles(cssPath, rootDirectory) {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', cssPath],
    {
      cwd: rootDirectory,
      env: { ...process.env, NATIVEWIND_OS: 'android' },
      stdio: 'pipe',
    },
  );
  const styles = cssToReactNativeRuntime(css, { inlineRem: readInlineRem() });
  return `require('nativewind').StyleSheet.registerCompiled(${JSON.stringify(styles)});`;
}

function getModuleCode(cssPath, { config }) {
  moduleCode ??= compileStyles(cssPath, config.rootDir);
  return moduleCode;
}

module.exports = {
  // The output depends on the classes in src/, not only on the CSS source.
  getCacheKey: (source, cssPath, options) =>
    createHash('sha256').update(getModuleCode(cssPath, options)).digest('hex'),
  process: (source, cssPath, options) => ({
    code: getModuleCode(cssPath, options),
  }),
};
